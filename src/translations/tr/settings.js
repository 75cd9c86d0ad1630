export default {
  businessDetails: 'İşletme bilgileri',
  businessDetailsHint: 'Yeni fatura ve ekstrelerde yazar',
  ibanWarning:
    "Bu geçerli bir IBAN'a benzemiyor. Faturaya yazılmadan önce kontrol edin.",
  invoiceSettings: 'Fatura ayarları',
  invoiceSettingsHint: 'Kesilmiş faturalar değişmez',
  numbering: 'Numaralandırma',
  nextInvoice: 'Sıradaki fatura: {{number}}',
  nextNumberHint: "Yalnızca artırılabilir; her yıl yeniden 1'den başlar.",
  raiseNumberTitle: 'Numara atlansın mı?',
  raiseNumberMessage:
    'Sıradaki fatura {{number}} olacak. Bu yıl daha küçük bir numaraya dönemezsiniz.',
  raiseNumber: 'Atla ve kaydet',
  taxes: 'Vergiler',
  withholdingLimitHint:
    'KDV dahil tutar bu sınırı aşarsa tevkifat uygulanır. Yasal sınır her yıl değişir.',
  save: 'Kaydet',
  saved: 'Ayarlar kaydedildi',
  offlineNotice: 'Çevrimdışısınız. Kaydetmek için bağlantı gerekir.',
  thisPhone: 'Bu telefonda',
  theme: 'Tema',
  themes: {system: 'Otomatik', light: 'Açık', dark: 'Koyu'},
  account: 'Hesap',
  changePassword: 'Şifre değiştir',
  changePasswordHint:
    'Bu telefonda oturumunuz açık kalır, diğer telefonlarınızda kapanır.',
  currentPassword: 'Mevcut şifre',
  passwordChanged: 'Şifre değiştirildi',
  signOutTitle: 'Çıkış yapılsın mı?',
  signOutMessage:
    'Tüm kayıtlar gönderildi. Yeniden giriş yapmak için bağlantı gerekir.',
  signOutUnsent_one:
    '{{count}} değişiklik henüz gönderilmedi. Siz yeniden giriş yapana kadar bu telefonda saklanır.',
  signOutUnsent_other:
    '{{count}} değişiklik henüz gönderilmedi. Siz yeniden giriş yapana kadar bu telefonda saklanır.',
  deletedItems: 'Neler silinecek',
  confirmWithPassword: 'Onaylamak için şifrenizi girin.',
  deleteBusiness: {
    title: 'İşletmeyi sil',
    warning:
      'Bu işlem geri alınamaz. Saklamanız gereken fatura ve ekstreleri önce paylaşın.',
    items:
      'Tüm kayıtlar, bakiyeler, kasa defteri, geçmiş ve davetler bütün üyeler için silinir. Sizin ve üyelerin hesapları kalır.',
    submit: 'İşletmeyi kalıcı olarak sil',
    done: 'İşletme silindi',
  },
  deleteAccount: {
    title: 'Hesabı sil',
    warning: 'Bu işlem geri alınamaz.',
    items: 'E-postanız, şifreniz ve tüm telefonlardaki oturumlarınız.',
    memberItems:
      'Üyeliğiniz, asistana söyledikleriniz, bu telefondaki taslaklar ve gönderilmemiş değişiklikler.',
    keptItems: 'Girdiğiniz kayıtlar, adınız olmadan işletmede kalır.',
    submit: 'Hesabı kalıcı olarak sil',
    done: 'Hesap silindi',
    ownerTitle: 'Önce işletmeyi silin',
    ownerAction: 'Silinecekleri göster',
    ownerMessage:
      'İşletme sahipsiz kalamaz. İşletmeyi sildikten sonra açılan ekrandan hesabınızı silebilirsiniz.',
  },
};
