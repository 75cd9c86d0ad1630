// The words that say what a number is. `sides` lists where the number may stand, preferred side first.
import {definePhrases} from '../words/phrases.js';

export const COST_WORDS = definePhrases(`
  (mazot|yakit|akaryakit|motorin|benzin|otoyol|otoban|kopru|masraf)*(?= |$)(?! (dahil|haric|bizden|bize|onlar|musteri|yok))
  hgs*, ogs*, gise*, feribot*, harcirah*, harclik*, yolluk*, yevmiye*, komisyon*, hamaliye*, bekleme*
  gider(i|ler*)?
  lastik*, lastig*, tamir*, bakim*, servis*, sigorta*, kasko*, ceza*, vergi*, kira(si*|yi|ya)?, maas*
  yemek*, yemeg*, otopark*, yikama*
  (fuel|diesel|petrol|tolls?)(?! (is |are )?(included|on us|on them))
  ferry, bridge, parking, expenses?, commission, allowance, drivers? (pay|fee|gets), ty[r]es?, tires
  repairs?, service
  insurance, fine, tax, rent, salary, wages?, mechanic, garage
`);

const BOTH_SIDES = ['right', 'left'];

export const ROLE_LABELS = [
  {
    role: 'odometer',
    sides: ['right'],
    phrases: '(kilometre|km)(?! basi), odometer, mileage',
  },
  {
    role: 'reference',
    sides: ['right'],
    phrases: `
      (fatura|irsaliye|cek|dekont|makbuz|invoice|cheque|check|receipt|order) (no|numara*|number)
      invoice(?= <number>), number, ref, reference
    `,
  },
  {
    role: 'reference',
    sides: ['left'],
    phrases: 'nolu, numarali, plaka(li)?, model',
  },
  {
    role: 'rate',
    sides: BOTH_SIDES,
    phrases: `
      ton (basi*|fiyati|ucreti)( (fiyat|ucret|navlun)*)?, ton(u|una|unu|da), tonunun fiyati
      tonaj fiyati, birim fiyat*, beher ton*, (price|rate) per (ton|tonne), unit price
    `,
  },
  {
    role: 'rate',
    sides: ['left', 'right'],
    phrases:
      '(a|per|each|the|for each|for every|every)( metric)? (ton|tonne|t)',
  },
  {role: 'rate', sides: ['right', 'left'], phrases: 'ton'},
  {
    role: 'ratePerKilogram',
    sides: BOTH_SIDES,
    phrases: 'kilosu*, (kilo|kg) basi*',
  },
  {
    role: 'ratePerKilogram',
    sides: ['left'],
    phrases: '(a|per) (kilo|kg|kilogram)',
  },
  {
    role: 'gross',
    sides: BOTH_SIDES,
    phrases: `
      brut*, dolu(su|yken|da)?( (kantar|tarti|agirli)*)?, gross( weight)?, (loaded|full|laden) weight
      (loaded|full)(?=( (<number>|<break>|and))+ (empty|tare))
    `,
  },
  {
    role: 'tare',
    sides: BOTH_SIDES,
    phrases:
      'dara(si*|yi)?, bos(u|ken|ta)?( (kantar|tarti|agirli)*)?, (tare|tear|empty|unladen)( weight)?',
  },
  {
    role: 'weight',
    sides: ['right'],
    phrases: `
      tonaj(i)?, kantar*( fisi*)?, tarti*, agirli*, tonnage
      weigh*( in)?(?! <number> (empty|tare|gross|net))
    `,
  },
  {
    role: 'weighing',
    sides: ['right'],
    phrases: '(ilk|birinci|ikinci|son) (tarti*|kantar)',
  },
  {role: 'net', sides: BOTH_SIDES, phrases: 'neti?( (weight|agirli*))?'},
  {
    role: 'total',
    sides: ['right'],
    phrases:
      '(paid|sent|settled|got|received|collected)( us)?( off)? (the|their) (remaining|outstanding|rest|balance|other)( balance)?( <break>)?',
  },
  {
    role: 'otherRate',
    sides: BOTH_SIDES,
    phrases: `
      (kilometre|km|tane|litre)si, paleti, saati, (kilometre|km|palet) basi*
      (a|per) (km|kilomet*|mile|pallet|litre|liter|day|hour)
    `,
  },
  {role: 'profit', sides: BOTH_SIDES, phrases: 'kar(i|imiz)?, zarar*, profit'},
  {
    role: 'quote',
    sides: ['left'],
    phrases: '(ist(e|iyor)|de(?=mis)|diyor|teklif et)(d[iu]|t[iu]|misti)*',
  },
  {
    role: 'debt',
    sides: ['left'],
    phrases: `
      borc(un|unun|undan|una|tan|larinin|larindan|larina)(?! (hepsi|tamami|tumu))
      (borcu|alacag*|alacak|bakiye*) (var*|kal*), alacag*(dan|in)
      (fatura|bakiye)(si)?(nin|n?d[ae]n|[ny][ae]), hesabin(dan|in), kal(di|iyor|mis)
      daha (var|borc*|alaca*), (still )?(left|outstanding|owing|to go), still due, still to come
    `,
  },
  {
    role: 'debt',
    sides: ['right'],
    phrases: `
      kalan*( (borc|bakiye)*)?, geriye, daha(?= <number> (var|borc|alaca)), gerisi*, bakiye(si)?
      borcu, (out of|against|towards?)( (the|their|his|its|a|an|that))?
      (of|off|on) (the|their|his|its|that), owe[sd]?( (us|me))?
      (the other|rest|balance( now)?|leaving|leaves)
    `,
  },
  {role: 'debt', sides: BOTH_SIDES, phrases: 'remaining'},
  {
    role: 'advance',
    sides: BOTH_SIDES,
    phrases:
      'avans*, kapora*, pesinat*, on odeme*, (in |as an? )?advance, up ?front, deposit',
  },
  {
    role: 'adjustment',
    sides: BOTH_SIDES,
    phrases: 'iskonto*, indirim*, kesinti*, discount',
  },
  {
    role: 'adjustment',
    sides: ['left'],
    phrases:
      'eksik, fazla, haric, disinda, short, less, extra, too much, more than',
  },
  {
    role: 'adjustment',
    sides: ['right'],
    phrases: 'eksi, minus, kdvsi, except( for)?, all but',
  },
  {
    role: 'cost',
    sides: ['right'],
    phrases: 'sofore, <driver>:dative, <driver> gets',
  },
  {
    role: 'total',
    sides: BOTH_SIDES,
    phrases: `
      navlun(u)?, toplam(i|da)?, goturu, komple(si)?, tutar(i)?, hepsi, tamami
      sefer(i|lik| basi*| ucreti), freight( price)?, (in )?total, flat( (rate|fee|price))?
      fixed( price)?, lump sum, all in, altogether
    `,
  },
]
  .map(label => ({...label, phrases: definePhrases(label.phrases)}))
  .concat({role: 'cost', sides: BOTH_SIDES, phrases: COST_WORDS});
