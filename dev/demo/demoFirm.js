// A fictional haulier. Amounts are in kuruş.
export const BUSINESS = {
  name: 'Gediz Nakliyat Ltd. Şti.',
  taxNo: '1234567890',
  taxOffice: 'Bornova',
  defaultVat: 20,
  invoicePrefix: 'GDZ',
  address: 'Nakliyeciler Sitesi No: 12, Bornova / İzmir',
  phone: '0232 000 00 00',
  iban: 'TR47 0000 0000 0000 0000 0000 00',
};

export const VEHICLES = [
  {plate: '35 ABC 123', type: 'Tır', startOdometer: 412_300},
  {plate: '34 KLM 456', type: 'Çekici', startOdometer: 268_900},
  {plate: '06 TR 789', type: 'Kırkayak', startOdometer: 655_100},
];

export const DRIVERS = [
  {
    name: 'Hasan Kaya',
    phone: '0500 000 00 01',
    monthlySalary: 3_000_000,
    perTripPay: 150_000,
  },
  {
    name: 'İbrahim Çelik',
    phone: '0500 000 00 02',
    monthlySalary: 3_000_000,
    perTripPay: 150_000,
  },
  {
    name: 'Mehmet Yılmaz',
    phone: '0500 000 00 03',
    monthlySalary: 0,
    perTripPay: 325_000,
  },
];

export const FUEL_STATION = {
  title: 'Menemen Akaryakıt',
  phone: '0232 000 00 11',
};
export const GARAGE = {
  title: 'Usta Ağır Vasıta Servisi',
  phone: '0232 000 00 12',
};

// `paysAfterDays` is how long the customer really takes, whatever its term.
export const CUSTOMER_PROFILES = [
  {
    fields: {
      title: 'Akın Lojistik Ltd. Şti.',
      taxOffice: 'Konak',
      address: 'Liman Cad. No: 4, Konak / İzmir',
      openingBalance: 1_250_000,
    },
    method: 'bank',
    paysAfterDays: 41,
    jobs: [
      {
        origin: 'İzmir',
        destination: 'Bursa',
        kilometres: 340,
        ratePerTonne: 90_000,
      },
      {
        origin: 'İstanbul',
        destination: 'Ankara',
        kilometres: 450,
        freightPrice: 3_800_000,
      },
    ],
  },
  {
    fields: {
      title: 'Öztürk Gıda A.Ş.',
      taxOffice: 'Toros',
      address: 'Serbest Bölge No: 27, Akdeniz / Mersin',
    },
    method: 'bank',
    paysAfterDays: 21,
    jobs: [
      {
        origin: 'Mersin',
        destination: 'Konya',
        kilometres: 350,
        freightPrice: 2_600_000,
      },
    ],
  },
  {
    fields: {
      title: 'Işık Mermer',
      taxOffice: 'Kocatepe',
      address: 'OSB 3. Cad., İscehisar / Afyonkarahisar',
      termDays: 45,
    },
    method: 'cheque',
    paysAfterDays: 14,
    jobs: [
      {
        origin: 'Afyon',
        destination: 'İzmir',
        kilometres: 325,
        ratePerTonne: 85_000,
      },
    ],
  },
  {
    fields: {
      title: 'Ege Çimento',
      taxOffice: 'Söke',
      address: 'Fabrika Yolu No: 1, Söke / Aydın',
    },
    method: 'bank',
    paysAfterDays: 28,
    jobs: [
      {
        origin: 'Söke',
        destination: 'Bodrum',
        kilometres: 130,
        ratePerTonne: 58_000,
      },
    ],
  },
  {
    fields: {
      title: 'Demir Yapı',
      taxOffice: 'Pamukkale',
      address: 'Sanayi Sitesi No: 58, Merkezefendi / Denizli',
      termDays: 15,
    },
    method: 'cash',
    paysAfterDays: 5,
    jobs: [
      {
        origin: 'Aliağa',
        destination: 'Denizli',
        kilometres: 290,
        ratePerTonne: 82_000,
      },
    ],
  },
];

// Customers with a single load each, which scenarios.js records.
export const SPOT_CUSTOMER_PROFILES = {
  archived: {
    fields: {
      title: 'Yıldız Seramik',
      taxOffice: 'Uşak',
      address: 'OSB 104. Cad. No: 9, Merkez / Uşak',
    },
    jobs: [
      {
        origin: 'Uşak',
        destination: 'Antalya',
        kilometres: 295,
        freightPrice: 2_250_000,
      },
    ],
  },
  bouncedCheque: {
    fields: {
      title: 'Kuzey Tekstil',
      taxOffice: 'Çorlu',
      address: 'Çerkezköy Yolu No: 71, Çorlu / Tekirdağ',
    },
    jobs: [
      {
        origin: 'Denizli',
        destination: 'Çorlu',
        kilometres: 660,
        freightPrice: 4_200_000,
      },
    ],
  },
  partPaid: {
    fields: {
      title: 'Toprak Tarım Ürünleri',
      taxOffice: 'Salihli',
      address: 'Hal Yolu No: 16, Salihli / Manisa',
    },
    jobs: [
      {
        origin: 'Salihli',
        destination: 'İstanbul',
        kilometres: 480,
        freightPrice: 3_500_000,
      },
    ],
  },
};

export const MONTHLY_EXPENSES = [
  {
    dayOfMonth: '15',
    category: 'office',
    note: 'Yazıhane kirası',
    amount: 1_800_000,
  },
  {dayOfMonth: '20', category: 'office', note: 'Mali müşavir', amount: 750_000},
  {dayOfMonth: '26', category: 'tax', note: 'SGK primleri', amount: 3_640_000},
];

export const PETTY_CASH_NOTES = [
  'Çay ocağı',
  'Öğle yemeği',
  'Kargo',
  'Kırtasiye',
  'Temizlik',
];

export const VEHICLE_EXPENSES = [
  {
    category: 'repair',
    note: 'Balata ve disk',
    minLira: 3_000,
    maxLira: 12_000,
    isAtGarage: true,
  },
  {
    category: 'repair',
    note: 'Yağ bakımı',
    minLira: 2_500,
    maxLira: 6_000,
    method: 'cash',
  },
  {
    category: 'tyres',
    note: 'Dorse lastiği',
    minLira: 9_000,
    maxLira: 18_000,
    isAtGarage: true,
  },
  {
    category: 'fine',
    note: 'Takograf cezası',
    minLira: 1_500,
    maxLira: 4_000,
    method: 'bank',
  },
  {
    category: 'insurance',
    note: 'Kasko taksiti',
    minLira: 6_000,
    maxLira: 9_000,
    method: 'bank',
  },
  {
    category: 'other',
    note: 'Yıkama',
    minLira: 600,
    maxLira: 1_200,
    method: 'cash',
  },
];
