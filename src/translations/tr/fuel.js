export default {
  new: 'Yeni yakıt kaydı',
  edit: 'Yakıt kaydını düzenle',
  add: 'Yakıt ekle',
  save: 'Yakıtı kaydet',
  saved: 'Yakıt kaydedildi',
  savedAndLinked: 'Yakıt kaydedildi ve sefere bağlandı',
  count_one: '{{count}} dolum',
  count_other: '{{count}} dolum',
  emptyTitle: 'Henüz yakıt kaydı yok',
  emptyMessage:
    'Her dolumu kilometresiyle girin; hangi aracın ne yaktığını görün.',
  lastReading: 'Son kilometre: {{odometer}}, {{date}}',
  startReading: 'Başlangıç kilometresi: {{odometer}}',
  implausibleDistance:
    'Son dolumdan beri {{distance}} gidilmiş görünüyor. Kilometreyi kontrol edin.',
  sinceLastFill: 'Gidilen yol',
  consumption: 'Tüketim',
  pricePerLitre: 'Litre fiyatı',
  partialShort: 'Kısmi dolum',
  partialHint: 'Litresi sonraki tam dolumla birlikte hesaplanır.',
  timePlaceholder: 'Varsa',
  invalidTime: 'Saati 14:30 gibi girin.',
  sameDayHint:
    'Aynı gün başka bir dolum var. Dolumlar saate göre sıralanır; saati olmayan sona gelir.',
  payers: {cash: 'Nakit', card: 'Kart', driver: 'Şoför', supplier: 'Veresiye'},
  payerHints: {
    cash: 'Kasadan düşülür.',
    card: 'Kart ya da banka ile ödendi. Kasa değişmez.',
    driver: 'Şoför cebinden ödedi; alacağına yazılır.',
    supplier: 'İstasyona olan borcunuza eklenir.',
  },
  payments: {
    cash: 'Nakit',
    card: 'Kart',
    driver: '{{name}} ödedi',
    supplier: 'Veresiye: {{name}}',
  },
  linkTitle: 'Sefere de yazıldı mı?',
  linkHint: 'Aynı alımsa seferi işaretleyin; gider bir kez sayılır.',
  linkedTrip: 'Bağlı sefer',
  replacesLinePayment:
    'Seferde “{{payment}}” olarak kayıtlı. Kaydederseniz yerine yukarıdaki seçim geçer.',
  deleteTitle: 'Yakıt kaydı silinsin mi?',
  deleteMessages: {
    cash: '{{amount}} giderlerden çıkar ve kasaya geri döner.',
    card: '{{amount}} giderlerden çıkar.',
    driver: '{{amount}} giderlerden ve şoförün hesabından çıkar.',
    supplier: '{{amount}} giderlerden ve tedarikçinin ekstresinden çıkar.',
  },
  deleteLinkedMessage: 'Seferdeki yakıt masrafı da silinir.',
  duplicates: {
    title: 'İki kez girilen yakıt',
    count_one: '{{count}} dolum iki kez sayılıyor olabilir',
    count_other: '{{count}} dolum iki kez sayılıyor olabilir',
    review: 'İncele',
    explanation:
      'Aynı tutar hem yakıt kaydında hem seferde var. İkisini bağlarsanız bir kez sayılır.',
    link: 'Aynı alım, bağla',
    separate: 'Aynı değil, diğer dolumu gir',
    linked: 'Bağlandı. Artık bir kez sayılıyor.',
    paymentTitle: 'Nasıl ödendi?',
    paymentMessage:
      'Yakıt kaydı ile sefer birbirini tutmuyor. Seçtiğiniz ödeme kalır, diğeri silinir.',
    emptyTitle: 'Bağlanacak kayıt yok',
    emptyMessage:
      'Son dolumların hiçbiri bir seferin yakıt masrafıyla aynı tutarda değil.',
  },
};
