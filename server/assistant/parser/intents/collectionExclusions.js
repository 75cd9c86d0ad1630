// Recognizes sentences that resemble a collection but are not one.
import {COST_WORDS} from '../numbers/roleLabels.js';
import {isWeight} from '../numbers/units.js';
import {isCargoWord} from '../parties/tradeWords.js';
import {containsPhrase, definePhrases} from '../words/phrases.js';
import {filterByKind, hasKind} from '../words/spans.js';
import {isCapitalized} from '../words/tokenize.js';
import {
  COLLECTION_NOUNS,
  isExplicitReceipt,
  PAYERS,
  PAYOUTS,
  PURCHASE_VERBS,
} from './paymentCues.js';

const PAYEES = definePhrases(`
  <(customer|location)>:dative(?! (ugra|gitti[mk]|gidip)), *c[iu](y[ae]|l[ae]r[ae]), ustaya, adama
  ona, onlara, sofore
  (to|paid) (him|them|the (?!bank|account|office|till|cash|rest|balance|invoice|remaining|full|whole|last|first|<)*)
`);
// With no payer named, these are the speaker's own payments: "paid 5,000 cash".
const SUBJECTLESS_PAYMENTS = definePhrases(`
  odendi, odenmis, yatirildi, yatirdi[mk]
  ^(<date> )?(<break> )?(just )?(paid|sent|gave|wired|transferr?ed|handed|deposited|wrote)
`);
const OTHER_TRANSACTIONS = definePhrases(`
  iade*, geri (ver|gonder|yolla)*, karsiliksiz*, <method> (don(du|mus)|patla*|yazil*)
  <method> vadesi (gel|dol|gec)*
  borc (al|ver|yaz|ekle|kayde|gir|tak)*, borclandir*, odunc, kredi (cek|al)*
  fatura(si|yi|sini)? (kes|gel|gonder|yolla|at|al)*, satin, siparis*, teklif*, fiyat*, sat(ti|mis)*
  refund*, reimburs*, bounced?, returned, (sent|gave) it back, lent, lend, loan*, borrow*
  bought, buy, purchas*, sold, invoiced, billed, charged?, debit*, quot(e|ed), offer*, order(ed)?
  ^(invoice|bill), (got|received|sent( us)?) (an?|the|their)( <number>)? (invoice|bill)
`);
const GOODS = definePhrases(`
  <number>:adjectival (?!<|odeme|tahsil|bir|sene[td]|vadeli|para|fatura|borc|kis|avans|navlun|sefer|banka)*
  mal, malzeme*, parca*, worth of
`);
const OTHER_SOURCES = definePhrases(
  '<driver>*, <vehicle>*, (banka|atm)dan (* ){1,2}(al|cek)*, from (the|an) (bank|atm|till|safe|cash)',
);

export function isPayout(tokens) {
  const customers = filterByKind(tokens, 'customer');
  const isPaidByCustomer =
    customers.length > 0 &&
    customers.every(({grammaticalCase}) => grammaticalCase !== 'dative');
  // A listed location in the dative is a destination. An unlisted one may be a person.
  const hasPayee = containsPhrase(
    tokens.filter(token => !token.isListed),
    PAYEES,
  );
  const hasNoSubject =
    containsPhrase(tokens, SUBJECTLESS_PAYMENTS) &&
    !containsPhrase(tokens, PAYERS);
  return (
    containsPhrase(tokens, PAYOUTS) ||
    hasNoSubject ||
    (hasPayee && !isPaidByCustomer && !containsPhrase(tokens, COLLECTION_NOUNS))
  );
}

function isPurchase(tokens) {
  const hasCost = containsPhrase(tokens, COST_WORDS);
  const hasGoods = containsPhrase(tokens, GOODS) || tokens.some(isWeight);
  if (!hasKind(tokens, 'customer')) {
    return hasCost || (hasGoods && !isExplicitReceipt(tokens));
  }
  const hasCargo = tokens.some(
    token => isCargoWord(token) && !isCapitalized(token),
  );
  return (
    !isExplicitReceipt(tokens) &&
    (hasGoods ||
      ((hasCost || hasCargo) && containsPhrase(tokens, PURCHASE_VERBS)))
  );
}

export function isOtherTransaction(tokens) {
  const isFromOtherSource =
    !hasKind(tokens, 'customer') &&
    containsPhrase(tokens, OTHER_SOURCES) &&
    !containsPhrase(tokens, COLLECTION_NOUNS);
  return (
    containsPhrase(tokens, OTHER_TRANSACTIONS) ||
    isPurchase(tokens) ||
    isFromOtherSource
  );
}
