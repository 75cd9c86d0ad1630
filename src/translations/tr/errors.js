export default {
  network: 'Bağlantı gerekiyor',
  storage:
    'Telefon bu kaydı saklayamadı; hiçbir şey kaydedilmedi. Yer açıp tekrar deneyin.',
  unexpected: 'Bir sorun oluştu. Lütfen tekrar deneyin.',
  unauthorized:
    'Oturumunuz kapandı. Tekrar giriş yapın; gönderilmemiş kayıtlarınız duruyor.',
  invalidCredentials: 'E-posta ya da şifre hatalı.',
  forbidden: 'Bunu yalnızca işletme sahibi yapabilir.',
  notFound: 'Bu kayıt silinmiş.',
  duplicateId: 'Bu kayıt daha önce kaydedilmiş.',
  conflict: 'Bu arada başka biri aynı bilgiyi değiştirmiş.',
  emailInUse: 'Bu e-postayla bir hesap var. Giriş yapmayı deneyin.',
  alreadyMember: 'Bu hesap zaten bir işletmeye bağlı.',
  memberExists: 'Bu kişi zaten üye.',
  ownsBusiness: 'İşletme sahibi ayrılamaz. Önce işletmeyi silin.',
  mailUnavailable:
    'E-posta gönderilemedi. Adresi kontrol edin ya da sonra tekrar deneyin.',
  plateInUse: '{{plate}} plakalı bir aracınız zaten var.',
  recordInUse:
    'Hareketi ya da bakiyesi var. Bunun yerine arşivleyin: geçmişi kalır, seçim listelerinde görünmez.',
  tripInvoiced:
    'Bu seferin faturası kesilmiş. Önce faturanın iptal edilmesi gerekir.',
  tripCancelled: 'Bu sefer iptal edilmiş. Önce yeniden açın.',
  tripNotCompleted: 'Bu sefer artık tamamlanmış görünmüyor.',
  tripPriceChanged: 'Seferin navlunu {{amount}} olarak değişmiş.',
  fuelLinkedToTrip:
    'Bu yakıt, aracın bir seferine bağlı. Önce seferden bağlantıyı kaldırın.',
  salaryExists: 'Bu şoförün {{month}} maaşı zaten işlenmiş.',
  invoiceNumbersExhausted: 'Bu yılın fatura numaraları tükendi.',
  payloadTooLarge: 'Bu kayıt gönderilemeyecek kadar büyük.',
  rateLimited: 'Çok fazla deneme yapıldı. Biraz bekleyip tekrar deneyin.',
  invalidAudio: 'Ses kaydı okunamadı. Tekrar deneyin.',
  recordingTooLong: 'Bir kayıt en çok bir dakika olabilir.',
  noSpeech: 'Bir şey duyamadım. Konuşurken mikrofona basılı tutun.',
  turnClosed: 'Bu öneri daha önce kaydedilmiş ya da silinmiş.',
  speechUnavailable:
    'Ses tanıma şu an kullanılamıyor. Yazarak devam edebilirsiniz.',
  serverError: 'Sunucuda bir sorun var. Az sonra tekrar deneyin.',
  networkHint: 'Bağlantı gelince kendiliğinden yüklenir.',
  loadFailed: 'Yüklenemedi',
};
