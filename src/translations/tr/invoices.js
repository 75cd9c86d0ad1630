export default {
  new: 'Yeni fatura',
  count_one: '{{count}} fatura',
  count_other: '{{count}} fatura',
  emptyTitle: 'Henüz fatura yok',
  emptyMessage:
    'Tamamlanan bir sefere fatura kesin ya da kalemleri kendiniz yazın. KDV ve tevkifat kendiliğinden hesaplanır.',
  allCustomers: 'Tüm müşteriler',
  showInvoices: 'Faturaları göster',
  states: {
    all: 'Tümü',
    open: 'Açık',
    partPaid: 'Kısmen ödendi',
    overdue: 'Vadesi geçmiş',
    paid: 'Ödendi',
    void: 'İptal',
  },
  outstanding: 'Kalan',
  settled: 'Ödenen',
  remaining: 'kalan {{amount}}',
  olderDebt:
    'Tahsilat önce en eski borcu kapatır. Müşterinin bu faturadan önceki borcu {{amount}}.',

  date: 'Fatura tarihi',
  lines: 'Kalemler',
  lineCount_one: '{{count}} kalem',
  lineCount_other: '{{count}} kalem',
  allTrips: 'Tüm seferler',
  selectedTrips: '{{selected}}/{{total}} seçili',
  olderTrips_one: '{{count}} eski sefer',
  olderTrips_other: '{{count}} eski sefer',
  onAccount: 'cariye işli',
  newTrip: 'yeni eklendi',
  previousPrice: 'önceki {{amount}}',
  addLine: 'Kalem ekle',
  removeLine: '{{number}}. kalemi sil',
  descriptionExample: 'Bekleme, hamaliye…',
  quantity: 'Miktar',
  unitPrice: 'Birim fiyat',
  vatRate: 'KDV oranı',
  withholding: 'KDV tevkifatı',
  stopaj: 'Stopaj',
  net: 'Matrah',
  vat: 'KDV {{rate}}',
  withheld: 'Tevkifat {{ratio}}',
  payable: 'Ödenecek tutar',
  nextNumber: 'Sıradaki numara {{number}}',

  noCompletedTrips:
    'Bu müşterinin fatura bekleyen seferi yok. Kalemleri kendiniz ekleyebilirsiniz.',
  tripsRemoved_one:
    '{{count}} sefer listeden çıktı: bu arada faturalanmış, değişmiş ya da silinmiş.',
  tripsRemoved_other:
    '{{count}} sefer listeden çıktı: bu arada faturalanmış, değişmiş ya da silinmiş.',
  tripsChanged:
    'Fatura kesilmedi: bir sefer az önce değişti. Kalemleri kontrol edip yeniden kesin.',
  replacesOnAccount:
    'Navlunun {{amount}} tutarındaki kısmı cariye işlenmiş. Fatura bu kaydın yerini alır, iki kez borç yazılmaz.',
  withinWithholdingLimit:
    'Tevkifat yalnızca KDV dahil toplam {{limit}} sınırını aşarsa uygulanır.',
  aboveWithholdingLimit:
    'KDV dahil toplam {{limit}} sınırını aşıyor, tevkifat gerekebilir.',
  useWithholding: '{{ratio}} yap',
  missingTaxNumber:
    'Müşterinin vergi numarası yok. Kesilen faturaya sonradan eklenemez.',
  addTaxNumber: 'Ekle',
  linesRequired: 'Bir sefer seçin ya da kalem ekleyin.',
  totalTooLarge: 'KDV dahil toplam en çok {{amount}} olabilir.',
  backOnline: 'Bağlantı geldi. Faturayı şimdi kesebilirsiniz.',
  draftKept:
    'Taslağınız saklandı. Bağlantı gelince tekrar deneyin; fatura iki kez kesilmez.',

  issue: 'Faturayı kes',
  issued: '{{number}} numaralı fatura kesildi',
  alreadyIssuedTitle: 'Fatura zaten kesilmiş',
  alreadyIssued:
    'Son denemeniz bağlantı kopmadan önce tamamlanmış. O taslak artık {{number}} numaralı fatura.',
  issuedBeforeEdit:
    'Önceki denemenizde {{number}} numaralı fatura kesilmiş. Sonraki değişiklikler bu faturada yok: onlara ayrı fatura kesin ya da bu fatura iptal edildikten sonra kopyalayın.',

  void: 'Faturayı iptal et',
  voidTitle: '{{number}} iptal edilsin mi?',
  voidMessage:
    'Müşteriye {{amount}} alacak yazılır, seferler yeniden fatura bekler. Tahsilatlar caride kalır. Numara bir daha kullanılmaz ve iptal geri alınamaz.',
  keep: 'Vazgeç',
  voided: 'Fatura iptal edildi',
  voidFailed: 'Fatura iptal edilemedi',
  isVoid:
    'Bu fatura iptal edildi ve cariye alacak yazıldı. Doğrusunu kesmek için kopyalayın.',
  onlyOwnerVoids:
    'Kesilen fatura değiştirilemez. Yalnızca işletme sahibi iptal edebilir.',
  copy: 'Kopyala',

  uninvoiced: {
    title: 'Fatura bekleyen',
    total: 'Navlun, KDV hariç',
    deadline:
      'Tamamlanan seferin faturası yasa gereği {{days}} gün içinde kesilmelidir.',
    age_one: '{{count}} gün',
    age_other: '{{count}} gün',
    late: 'gecikti',
    emptyTitle: 'Fatura bekleyen sefer yok',
    emptyMessage:
      'Tamamladığınız seferler, faturası kesilene kadar burada durur.',
  },

  document: {
    title: 'FATURA',
    lineNumber: 'No',
    net: 'Mal Hizmet Toplam Tutarı',
    vat: 'Hesaplanan KDV ({{rate}})',
    withheld: 'Hesaplanan KDV Tevkifat ({{ratio}})',
    stopaj: 'Stopaj ({{rate}})',
    totalWithVat: 'Vergiler Dahil Toplam Tutar',
    payable: 'Ödenecek Tutar',
    amountInWords: 'Yalnız {{words}}',
    roundingDifference: 'Yuvarlama farkı',
    continued: 'Devamı sonraki sayfada',
    notElectronic: 'Bu belge e-Fatura ya da e-Arşiv faturası değildir.',
    voidStamp: 'İPTAL',
    pagesToShare: 'Paylaşılacak sayfalar',
  },
};
