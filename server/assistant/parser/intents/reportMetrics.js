// Decides which figure a question asks for.
import {containsPhrase, definePhrases} from '../words/phrases.js';

const TOPICS = Object.entries({
  customer: '<customer>*',
  driver: '<driver>*, sofor*, drivers?',
  vehicle: `
    <vehicle>*, arac*, araba*, kamyon*, tir(lar*|in|imiz)?, cekici*, plaka*, trucks?, vehicles?, lorry
    lorries, fleet
  `,
  fuel: `
    mazot*, yakit*, akaryakit*, motorin*, benzin*, dizel*, yak(ti|mis|iyor)*, fuel*, diesel, petrol
    gas, burn*
  `,
  collection: `
    tahsil*, topla(di|mis|n)*
    (para|odeme|<method>|kadar|lira|ne)* ((gel|gir|yat)(di|ti|mis)|aldi[km]|almisiz)
    gelen (para|odeme)*
    collect*, received?, payments? (in|from), ^money in, (came|come) in, (get|got|been|were we) paid
    (paid|pay) (us|me), (get|got) <customer>:ablative`,
  thirdPartyPayment:
    '(ode|ver|gonder|yolla|yatir)(di|mis)(l[ae]r)?, odeme*, paid, pay, payments?, sen[dt]',
  period: '<date>, isler*, durumumuz, business, we',
  cashBox: `
    kasa*, cash, till, safe, (elde|elimizde|elimde|cepte) (ne|kac), param(iz)? var, on hand
    money (do|have) (we|i) (have|got)
  `,
  profit: `
    kar(i|im|imiz|imizi|ini|da|dayiz|li*|la*)?, zarar*, net(i|imiz|te)?, kazan*, birak*
    (ne|kadar|para|cebe|bize|elimize) kal(di|mis|iyor), artida*, ekside*
    profit*, loss*, los(e|t|ing), margin, bottom line, in the (red|black), ma(ke|de|kes|king)
    clear(ed)?, left over, after (expenses|costs), up or down, break even`,
  performance:
    'getir*, verim*, performans*, en (iyi|kotu), earn*, perform*, best, worst, bring*, brought',
  overview: `
    durum*, nasil*, ozet*, rapor*, vaziyet*, bilanco*, ne (yapti|alemde)*, summary, report, overview
    numbers, figures, how (did|are|is|was|s)( *){1,3} (do|doing|go|going), hows
    how (was|is) (business|<date>), stand
  `,
  income: `
    gelir*, ciro*, hasilat*, (kadar|liralik|kadarlik|paralik) is, navlun*, income, revenues?, turnover
    turn(ed)? over, sales, takings, earn*, (bring|brought|take|took) in, gross, bill(ed)?
  `,
  expense: `
    gider(i*|ler*|de)?, masraf*, harca*, maliyet*, (para|kadar|ne) (gitti|cikti), odedik, odeme yaptik
    expenses?, expenditure, spen[dt]*, costs?, outgoings?, (pay|paid|went|gone|go) out
    (we|i) (pay|paid)
  `,
  debt: `
    borc*, alaca[kg]*, verece[kg]*, bakiye*, hesa[bp]*, cari*, ekstre*, iceri?de*, vade*, takti*
    (para|param|paramiz) (var|kal*), ne kadar kal*, owe[sd]?, owing, balances?, account, statement
    outstanding, overdue, debts?, due, unpaid, behind, square
  `,
  wage: `
    avans*, maas*, hakedis*, hak edis*, harcirah*, icerde*, iceride*, odeyece*, advances?, salary
    wages?, (to|we|i) (pay|paid)
  `,
  owedByUs: `
    borc(um|umuz|larim|larimiz|luyuz|luyum)*, borclu mu*, kim(e|lere) (* ){0,2}borc*
    (verece|odeyece)[kg]*, odenecek*, odemem(iz)?, odemelerimiz, bizden alaca*, tedarikci*, piyasaya
    alacaklilar*, toplam borc, borclar
    (we|i)( still)? owe, payables?, (our|my|total) debts?, (we|i) (have|need) to pay, creditors?
    suppliers?, liabilities, (we|i) in debt, debt do (we|i)`,
  owedToUs: `
    alaca[kg]*, (bize|bana|kimin|kimlerin|kim|kimler|musteri*|milletin) (* ){0,3}borc*, borclular*
    borcu olan*, piyasada*, disar(i)?da*, kimde, kimlerde, musterilerde, tahsil edil(me|ece)*
    tahsil edece*, bekleyen, odenmemis*, vadesi gec*
    receivables?, owed, (who|customers?|clients?|people|everyone|everybody|they|anyone) (* )?owes?
    outstanding, overdue, unpaid, uncollected, behind, late, out there, with (our )?customers
    customer balances, debtors?
    (left|still|yet|waiting|have) to (collect|be paid|be collected|come in), hasnt paid`,
  thirdPartyDebt: 'borcu*, bakiyesi*, owes?',
  unsupported: `
    hava*, saat, km, kilometre*, fiyat*, litresi, kac (sefer|ton|arac|sofor)*, nerede, nerde, telefon*
    ne zaman, bankada*, weather, time is, price, where (is|are)(?! we), when, how far, phone
    how many (trips|tons|tonnes|trucks|drivers), in the bank, bank balance, ^(pay|send|give)(?! me)
  `,
}).map(([topic, list]) => ({topic, phrases: definePhrases(list)}));

// The first rule whose topics are all present wins.
const METRIC_RULES = [
  [undefined, 'unsupported'],
  ['vehicleProfit', 'vehicle', 'profit'],
  ['payables', 'fuel', 'owedByUs'],
  ['fuel', 'fuel'],
  ['customerBalance', 'customer', 'debt'],
  ['customerBalance', 'customer', 'owedToUs'],
  ['collections', 'customer', 'collection'],
  ['collections', 'customer', 'thirdPartyPayment'],
  ['income', 'customer', 'income'],
  ['income', 'customer', 'profit'],
  ['customerBalance', 'customer', 'overview'],
  ['customerBalance', 'customer', 'owedByUs'],
  ['driverBalance', 'driver', 'debt'],
  ['driverBalance', 'driver', 'wage'],
  ['driverBalance', 'driver', 'overview'],
  ['vehicleProfit', 'vehicle', 'performance'],
  ['payables', 'owedByUs'],
  ['receivables', 'owedToUs'],
  ['cash', 'cashBox'],
  ['collections', 'collection'],
  ['net', 'income', 'expense'],
  ['net', 'profit'],
  ['expense', 'expense'],
  ['income', 'income'],
  ['cash', 'cash'],
  ['customerBalance', 'thirdPartyDebt'],
  ['collections', 'thirdPartyPayment', 'period'],
  ['vehicleProfit', 'vehicle', 'overview'],
  ['net', 'overview', 'period'],
];

export function findMetric(tokens) {
  const topics = new Set(
    TOPICS.filter(({phrases}) => containsPhrase(tokens, phrases)).map(
      ({topic}) => topic,
    ),
  );
  if (tokens.some(({method}) => method === 'cash')) {
    topics.add('cash');
  }
  return METRIC_RULES.find(([, ...required]) =>
    required.every(topic => topics.has(topic)),
  )?.[0];
}
