// The words that say that money moved, and in which direction.
import {definePhrases} from '../words/phrases.js';

const THIRD_PERSON_PAST = '([dt][iu]|m[iu]s(t[iu])?)(l[ae]r)?';
const FIRST_PERSON_PAST = '(m[iu]s)?[dt][iu][mk]';

/** These mean a payment with no further context. */
export const EXPLICIT_RECEIPTS = definePhrases(`
  ode${THIRD_PERSON_PAST}, tahsil (et|ed)*, tahsilat* (yap|gir|ekle|yaz|kayde|isle|al|gel|var)*, yeni tahsilat
  (odeme*|para*|<method>) (yap|et|gel|gec|cek|cik|cikar|at|gonder|yolla|yatir|yat|ver|getir|ulas|dus)${THIRD_PERSON_PAST}
  (odeme*|para*|<method>) al(di*|mis*|indi), odeme* (gir|ekle|kaydet), (borc|hesab|bakiye|fatura)* kapat${THIRD_PERSON_PAST}
  paid, settled, wired, transferr?ed, deposited, remitted, coughed up, (collected|received)( an?)? (payment|money|<method>)
  made an? (<number> )?(<method> )?(payment|<method>), (add|new|record|log|enter)( an?)?( <method>)? (payment|collection)
`);

/** These mean a payment only beside an amount or a method. */
export const CONTEXTUAL_RECEIPTS = definePhrases(`
  (ver|gonder|yolla|yatir|yat|gel|getir|birak|at|gec|gir|dus|ulas|say|kapat|atesle|topla|aktar|uzat|bayil|sokul|toka et|teslim et)${THIRD_PERSON_PAST}
  <method> (kes|yaz)${THIRD_PERSON_PAST}, al(di*|mis*|indi), (topla|kopar)${FIRST_PERSON_PAST}, tahsil*, odendi, odenmis, yatirildi, gelen, odeme(si)?, giris*
  received?, collect(ed|ion)?, got, took, picked up, sent, gave, handed, brought, dropped( off)?, left, put, wrote, cleared
  came, come in, arrived, landed, hit, payment, receipt, pays
`);

/** These say outright that the business received the money, whatever the case of the customer's name. */
export const COLLECTION_NOUNS = definePhrases('tahsil*, collect(ed|ion)');

/** These mean a purchase when their object is goods rather than money. */
export const PURCHASE_VERBS = definePhrases('al(di|mis|indi)*, got');

export const PAYOUTS = definePhrases(`
  (ode|ver|gonder|yolla|at|harca|kes|cik|cikar|birak|ciro et)${FIRST_PERSON_PAST}, (odeme*|<method>)( <number>*)? (yap|et|gec|cek|yaz)${FIRST_PERSON_PAST}
  ode, ver, gonder, yolla, yatir, bizden, benden, kasadan, cebimden, hesab(imiz|im)dan, cik(ti|is*)(?<!<method> cikti)
  (i|we|ive|weve)( (have|had|just|already|also))? (paid|pay|sent|gave|wired|transferr?ed|handed|wrote|settled|made)
  ^(pay|send|give), (paid|sent|gave|wired|transferr?ed|handed|wrote)( (back|out|off))? <customer>, paid out, from (us|me|(our|my) *)
  <customer>( (has|have|was|were|been|just|got|is))+ paid(?<!(has|have|just) paid), <customer>( (has|just))? (received|got|took|collected), spent
`);

/** "Yatırdım" is a payout, unless the sentence also says that the money was received first. */
export const OWN_DEPOSITS = definePhrases(`yatir${FIRST_PERSON_PAST}`);

/** A verb without a subject is the speaker's own: "paid 5,000 cash". */
export const SUBJECTLESS_PAYMENTS = definePhrases(
  '^(<date> )?(<break> )?(just )?(paid|sent|gave|wired|transferr?ed|handed|deposited|wrote), odendi, odenmis, yatirildi',
);

/** Events that involve a customer and a sum but are not a collection. */
export const OTHER_TRANSACTIONS = definePhrases(`
  iade*, geri (ver|gonder|yolla)*, karsiliksiz*, (?<=<method> )(don(du|mus)|patla*|yazil*), borc (al|ver|yaz|ekle|kayde|gir|tak)*, borclandir*, odunc, kredi (cek|al)*
  fatura(si|yi|sini)? (kes|gel|gonder|yolla|at|al)*, satin, siparis*, teklif*, fiyat*, sat(ti|mis)*
  refund*, reimburs*, bounced?, returned, lent, lend, loan*, borrow*, bought, buy, purchas*, sold, invoiced, billed, charged?, debit*, quot(e|ed), offer*, order(ed)?
  ^(invoice|bill), (got|received|sent( us)?) (an?|the|their)( <number>)? (invoice|bill)
`);
