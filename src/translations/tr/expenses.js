export default {
  new: 'Yeni gider',
  edit: 'Gideri düzenle',
  add: 'Gider ekle',
  save: 'Gideri kaydet',
  saved: 'Gider kaydedildi',
  count_one: '{{count}} gider',
  count_other: '{{count}} gider',
  allCategories: 'Tüm kategoriler',
  emptyTitle: 'Henüz gider yok',
  emptyMessage:
    'Bakım, lastik, sigorta gibi giderleri ekleyin. Yakıt ve sefer masrafları kendi ekranlarından girilir.',
  onAccount: 'Cari hesaba',
  whoseAccount: 'Kimin hesabına',
  accountHints: {
    supplier: 'Tedarikçiye olan borcunuza eklenir.',
    driver: 'Şoför cebinden ödedi; alacağına yazılır.',
    customer: 'Müşterinin borcundan düşülür.',
  },
  namedOnlyHint: 'Peşin ödendiği için bakiyesi değişmez.',
  deleteTitle: 'Gider silinsin mi?',
  deleteMessage: '{{amount}} giderlerden çıkar.',
  deleteCashMessage: '{{amount}} giderlerden çıkar ve kasaya geri döner.',
  deleteAccountMessage:
    '{{amount}} giderlerden ve ekstreden çıkar; bakiye değişir.',
};
