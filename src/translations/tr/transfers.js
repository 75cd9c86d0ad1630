export default {
  collections: {
    edit: 'Tahsilatı düzenle',
    save: 'Tahsilatı kaydet',
    saved: 'Tahsilat kaydedildi',
    party: 'Kimden',
    overpaid: 'Fazla tahsilat: borcunuz olacak',
    deleteTitle: 'Tahsilat silinsin mi?',
    repeatMessage:
      '{{name}} için {{date}} tarihli {{amount}} tahsilat zaten var.',
  },
  payments: {
    edit: 'Ödemeyi düzenle',
    save: 'Ödemeyi kaydet',
    saved: 'Ödeme kaydedildi',
    party: 'Kime',
    overpaid: 'Fazla ödeme: alacağınız olacak',
    deleteTitle: 'Ödeme silinsin mi?',
    repeatMessage: '{{name}} için {{date}} tarihli {{amount}} ödeme zaten var.',
  },
  kinds: {advance: 'Avans', payout: 'Maaş/hakediş'},
  fullBalance: 'Tüm bakiye {{amount}}',
  remaining: {
    owesYou: 'Kalan alacağınız',
    youOwe: 'Kalan borcunuz',
    settled: 'Hesap kapanacak',
  },
  repeatTitle: 'Daha önce girilmiş olabilir',
  saveAnyway: 'Yine de kaydet',
  deleteMessage: '{{amount}} ekstreden çıkar ve bakiye değişir.',
  deleteCashMessage:
    '{{amount}} ekstreden ve kasadan çıkar; iki bakiye de değişir.',
  nothingOwedTitle: 'Ön ödeme mi, yeni gider mi?',
  nothingOwedMessage:
    '{{name}} hesabında borcunuz yok. Yeni gider kârınızdan düşer. Ön ödeme ise sonraki alımlar için hesapta kalır.',
  newExpense: 'Yeni gider',
  prepayment: 'Ön ödeme',
};
