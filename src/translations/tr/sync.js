export default {
  status: {
    synced: 'Eşitlendi',
    sending: 'Gönderiliyor',
    offline: 'Çevrimdışı',
    needsAttention: 'İlgilenmeniz gerekiyor',
  },
  title: 'Eşitleme',
  statusHints: {
    synced: 'Tüm değişiklikleriniz gönderildi.',
    sending: 'Bu sırada çalışmaya devam edebilirsiniz.',
    offline: 'Kayıtlarınız bu telefonda saklanır, bağlantı gelince gönderilir.',
    needsAttention:
      'Reddedilen işlemler siz karar verene kadar toplamlara katılmaz.',
    storageProblem: 'Telefonun belleğinde bir sorun var.',
  },
  lastChecked: 'Son kontrol: {{time}}',
  emptyTitle: 'Bekleyen işlem yok',
  emptyMessage:
    'Bağlantı yokken girdiğiniz kayıtlar burada bekler, bağlantı gelince kendiliğinden gönderilir.',
  pendingTitle: 'Gönderilecekler',
  changeCount_one: '{{count}} işlem',
  changeCount_other: '{{count}} işlem',
  blocked: 'Yukarıdaki kararınızı bekliyor',
  dependentCount_one: 'Sonraki {{count}} işlem de bunu bekliyor.',
  dependentCount_other: 'Sonraki {{count}} işlem de bunu bekliyor.',
  actions: {
    create: '{{type}} eklendi',
    update: '{{type}} düzenlendi',
    delete: '{{type}} silindi',
    archive: '{{type}} arşive alındı',
    restore: '{{type}} arşivden çıkarıldı',
    complete: '{{type}} tamamlandı',
    cancel: '{{type}} iptal edildi',
    reopen: '{{type}} yeniden açıldı',
    void: '{{type}} iptal edildi',
  },
  reasons: {
    conflict: 'Bu kayıt başka bir telefonda da değiştirildi. Hangisi kalsın?',
    plateInUse: 'Bu plakayla başka bir telefonda araç kaydedilmiş.',
    tripInvoiced:
      'Bu arada seferin faturası kesilmiş. Fatura iptal edilmedikçe yalnızca masraflar, not, güzergâh, araç ve şoför değişebilir.',
    tripCancelled:
      'Sefer başka bir telefonda iptal edilmiş. Sefer yapıldıysa bu işlemi kaldırıp seferi yeniden açın.',
    notFound: 'Bu kayıt başka bir telefonda silinmiş.',
    duplicateId:
      'Bu kayıt başka bir telefonda zaten kaydedilmiş ya da silinmiş.',
    recordInUse: 'Artık hareketi ya da bakiyesi olduğu için silinemiyor.',
    lostOnServer:
      'Sunucu yedekten geri yüklenince bu işlem kayboldu. Elle yeniden giren olmadıysa tekrar gönderin.',
    changedAfterRestore:
      'Sunucu yedekten geri yüklendi, ardından bu kayıt başka bir telefonda değiştirildi.',
  },
  notices: {
    offline: 'Çevrimdışısınız. Kararlarınız bağlantı gelince gönderilir.',
    unreachable:
      'Sunucuya ulaşılamıyor. Bu Wi-Fi giriş istiyorsa giriş yapın ya da mobil veriye geçin.',
    sendFailed:
      'Son deneme başarısız oldu. Kayıtlarınız güvende, gönderim kendiliğinden tekrar denenecek.',
    saveFailed:
      'Güncel defterler ve taslaklar telefona yazılamıyor. Telefonda yer açın.',
    recovering:
      'Sunucu yedekten geri yüklendi. Defterleriniz yeniden indirilip karşılaştırılıyor.',
    lost_one: 'Sunucuda kaybolan {{count}} işlem bu telefonda duruyor.',
    lost_other: 'Sunucuda kaybolan {{count}} işlem bu telefonda duruyor.',
    unreadable_one:
      'Gönderilmemiş {{count}} işlem telefonun belleğinden okunamıyor. Son kayıtlarınızı kontrol edin.',
    unreadable_other:
      'Gönderilmemiş {{count}} işlem telefonun belleğinden okunamıyor. Son kayıtlarınızı kontrol edin.',
  },
  localValue: 'Sizinki',
  remoteValue: 'Kayıtlı',
  keepRemote: 'Kayıtlı olan kalsın',
  fix: 'Düzelt',
  retry: 'Tekrar dene',
  discard: 'Kaldır',
  resend: 'Tekrar gönder',
  resendAll: 'Hepsini gönder',
  addAgain: 'Yeniden ekle',
  archiveInstead: 'Silmek yerine arşivle',
  useExistingVehicle: 'Kayıtlı aracı kullan',
  discardTitle: 'Bu işlem kaldırılsın mı?',
  discardMessage: 'İşlem bu telefondan silinir ve geri getirilemez.',
  discardLostMessage:
    'Son kopyası bu telefonda olabilir; kaldırırsanız geri getirilemez.',
  discardDependentsMessage:
    'Bunu bekleyen diğer kayıtlar gönderilir, düzeltilmesi gerekenler yine buraya düşer.',
  outcomes: {
    queued: 'Gönderim sırasına alındı',
    chosen: 'Seçiminiz kaydedildi',
    merged: 'Kayıtlı araç kullanıldı',
    archived: 'Arşive alındı',
    discarded: 'İşlem kaldırıldı',
  },
  downloadHint:
    'Girişten sonra bir kez yapılır. Sonrasında uygulama bağlantı olmadan da çalışır.',
  downloadPaused: 'Bağlantı gelince indirme kaldığı yerden devam eder.',
  unsentKept_one:
    'Gönderilmemiş {{count}} işlem, çıkış yapsanız da bu telefonda saklanır.',
  unsentKept_other:
    'Gönderilmemiş {{count}} işlem, çıkış yapsanız da bu telefonda saklanır.',
  storageUnreadableTitle: 'Defterleriniz açılamadı',
  downloading: 'Defterleriniz indiriliyor',
  storageUnreadable: 'Telefonun belleği okunamadı. Hiçbir kayıt kaybolmadı.',
  values: {
    yes: 'Evet',
    no: 'Hayır',
    deletedRecord: 'Silinmiş kayıt',
    dayCount_one: '{{count}} gün',
    dayCount_other: '{{count}} gün',
    invoiceStatuses: {issued: 'Kesildi', void: 'İptal edildi'},
  },
  fields: {
    driverPay: 'Şoför ücreti',
    invoiceId: 'Fatura',
    lines: 'Kalemler',
    net: 'Matrah',
    number: 'Fatura numarası',
    payable: 'Ödenecek tutar',
    stopaj: 'Stopaj',
    stopajRate: 'Stopaj oranı',
    vat: 'KDV',
    vatRate: 'KDV oranı',
    withheld: 'Tevkif edilen KDV',
    withholdingNum: 'Tevkifat oranı',
  },
};
