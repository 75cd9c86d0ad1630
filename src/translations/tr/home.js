export default {
  netThisMonth: 'Bu ayın neti',
  receivables: 'Alacaklar',
  payables: 'Borçlar',
  cashBalance: 'Kasa bakiyesi',
  actions: {
    trips: 'Yeni sefer',
    fuel: 'Yakıt',
    collections: 'Tahsilat',
    expenses: 'Gider',
  },
  firstSteps: 'İlk adımlar',
  steps: {
    vehicles: 'İlk aracınızı ekleyin',
    drivers: 'Bir şoför ekleyin',
    customers: 'Bir müşteri ekleyin',
    trips: 'İlk seferinizi kaydedin',
  },
  stepsDone: {
    vehicles: 'Araç eklendi',
    drivers: 'Şoför eklendi',
    customers: 'Müşteri eklendi',
  },
};
