// The words that say that money moved, and in which direction.
import {containsPhrase, definePhrases} from '../words/phrases.js';

const THIRD_PERSON_PAST = '([dt][iu]|m[iu]s(t[iu])?)(l[ae]r)?';
const FIRST_PERSON_PAST = '(m[iu]s)?[dt][iu][mk]';

/** These mean a payment with no further context. */
export const EXPLICIT_RECEIPTS = definePhrases(`
  ode${THIRD_PERSON_PAST}, tahsil (et|ed)*, tahsilat* (yap|gir|ekle|yaz|kayde|isle|al|gel|var|ol)*
  yeni tahsilat
  (odeme*|para*|<method>) (yap|et|gel|gec|cek|cik|cikar|at|gonder|yolla|yatir|yat|ver|getir|ulas|dus)${THIRD_PERSON_PAST}
  (odeme*|para*|<method>) al(di*|mis*|indi), odeme* (gir|ekle|kaydet)
  (borc|hesab|bakiye|fatura)* kapat${THIRD_PERSON_PAST}
  paid, settled, wired, transferr?ed, deposited, remitted, coughed up
  (collected|received)( an?)? (payment|money|<method>)
  made an? (<number> )?(<method> )?(payment|<method>)
  (add|new|record|log|enter)( an?)?( <method>)? (payment|collection)
`);

/** These mean a payment only beside an amount or a method. */
export const CONTEXTUAL_RECEIPTS = definePhrases(`
  (ver|gonder|yolla|yatir|yat|gel|getir|birak|at|gec|gir|dus|ulas|say|kapat|atesle|topla|aktar|cikar|uzat|bayil|sokul|toka et|teslim et)${THIRD_PERSON_PAST}
  <method> (kes|yaz)${THIRD_PERSON_PAST}, al(di*|mis*|indi), (topla|kopar)${FIRST_PERSON_PAST}, odendi
  odenmis, yatirildi, gelen
  received?, collect(ed)?, got, took, picked up, sent, gave, handed, brought, dropped( off)?, left
  put, wrote, cleared
  came, come in, arrived, landed, hit, pays
`);

/** These say outright that the business received the money, whatever the case of the customer's name. */
export const COLLECTION_NOUNS = definePhrases('tahsil*, collect(ed|ion)');

/** These mean a purchase when their object is goods rather than money. */
export const PURCHASE_VERBS = definePhrases('al(di|mis|indi)*, got');

export const PAYOUTS = definePhrases(`
  (ode|ver|gonder|yolla|at|harca|kes|cik|cikar|birak|ciro et)${FIRST_PERSON_PAST}
  (odeme*|<method>)( <number>*)? (yap|et|gec|cek|yaz)${FIRST_PERSON_PAST}
  ode, ver, gonder, yolla, yatir, bizden, benden, kasadan, cebimden, hesab(imiz|im)dan
  cik(ti|is*)(?<!<method> cikti)
  (i|we|ive|weve)( (have|had|just|already|also))? (paid|pay|sent|gave|wired|transferr?ed|handed|wrote|settled|made)
  ^(pay|send|give), (paid|sent|gave|wired|transferr?ed|handed|wrote)( (back|out|off))? <customer>
  paid out, from (us|me|(our|my) *)
  <customer>( (has|have|was|were|been|just|got|is))+ paid(?<!(has|have|just) paid)
  <customer>( (has|just))? (received|got|took|collected), spent
`);

export const PAYERS = definePhrases(`
  <(customer|location)>:ablative, <customer>:genitive, <customer> tarafindan
  (?!elden|bankadan|kasadan|hesap)\\w\\w\\w+[dt][ae]n, bize, bana
  by <customer>, from, us, me
`);

export const isExplicitReceipt = tokens =>
  containsPhrase(tokens, EXPLICIT_RECEIPTS) ||
  containsPhrase(tokens, COLLECTION_NOUNS);
