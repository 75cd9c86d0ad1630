// Reads a sentence as money received from a customer.
import {findMethod, listMethods} from '../methods.js';
import {isAmountCandidate} from '../numbers/amounts.js';
import {isMonetary} from '../numbers/units.js';
import {isCommonWord} from '../words/commonWords.js';
import {
  containsPhrase,
  definePhrases,
  matchPhraseAt,
} from '../words/phrases.js';
import {filterByKind, findRecordId, hasKind} from '../words/spans.js';
import {isCapitalized} from '../words/tokenize.js';
import {removeUnrealizedClauses, takeClausesBefore} from './clauses.js';
import {readCollectionAmount} from './collectionAmount.js';
import {readCollectionDates} from './collectionDates.js';
import {isOtherTransaction, isPayout} from './collectionExclusions.js';
import {
  COLLECTION_NOUNS,
  CONTEXTUAL_RECEIPTS,
  EXPLICIT_RECEIPTS,
  PAYERS,
  PAYOUTS,
} from './paymentCues.js';

const PAYMENT_NOUNS = definePhrases('odeme(si)?, payment');
const NOTE_WORDS = definePhrases(
  'vade*, tarih*, tutar*, elden, giris*, olarak, tahsil, due, dated, post(dated)?, payable, hand, receipt',
);
// These describe the account, or a cheque that is already held.
const STATUS_REMARKS = definePhrases(
  'borc(u|lu*|umuz)?, bakiye*, balance, due from, is due, <customer>:genitive( <number>*)? <method>',
);
// "Ödedim diyor ama gelmedi": a later clause takes the payment back.
const RETRACTIONS = definePhrases(`
  (ama|fakat|yok|pardon|hayir)( (<break>|para|hesaba|daha|hala|henuz)){0,3} (gel|yat|gec|dus|gorun|ode|ver|al)m(e|a|u|i)(di|mis|yor)*
  (yok|pardon|hayir)( <break>)?( (ben|biz))? (ode|ver|gonder)di[mk], geri (ver|gonder|yolla)*
  (but|no|sorry|actually)( (<break>|it|they|the money|we|still)){0,3} (nothing|never|*nt (come|arrive*|got|get|receive*|clear*|see*))
  (no|sorry|actually)( <break>)? (i|we) (paid|sent|gave), (sent|gave) it back
`);

/** A note without a verb, such as "Akın 5000 nakit". An unknown word could reverse its meaning, so none is allowed. */
function isShorthandReceipt(tokens) {
  const hasCustomer = hasKind(tokens, 'customer');
  const isNoteWord = (token, index) =>
    token.kind !== 'word' ||
    token.isLabel ||
    isCommonWord(token) ||
    matchPhraseAt(tokens, index, NOTE_WORDS) ||
    (!hasCustomer && index > 0 && isCapitalized(token));
  const signals = [
    hasCustomer,
    containsPhrase(tokens, PAYERS),
    listMethods(tokens).length > 0 || containsPhrase(tokens, PAYMENT_NOUNS),
  ];
  const isAttributed =
    signals.filter(Boolean).length >= 2 ||
    containsPhrase(tokens, COLLECTION_NOUNS);
  return (
    isAttributed &&
    tokens.every(isNoteWord) &&
    tokens.some(isAmountCandidate) &&
    !containsPhrase(tokens, STATUS_REMARKS)
  );
}

function hasReceiptVerb(tokens) {
  const hasCustomer = hasKind(tokens, 'customer');
  const hasMethod = listMethods(tokens).length > 0;
  const hasMoney =
    hasKind(tokens, 'method') ||
    tokens.some(hasCustomer ? isMonetary : isAmountCandidate);
  // "Elektrik 3 bin geldi" names neither a payer nor a method.
  const hasSource =
    hasCustomer ||
    hasMethod ||
    containsPhrase(tokens, PAYERS) ||
    containsPhrase(tokens, COLLECTION_NOUNS);
  const isBare = tokens.every(
    (token, index) =>
      token.kind !== 'word' ||
      isCommonWord(token) ||
      matchPhraseAt(tokens, index, CONTEXTUAL_RECEIPTS),
  );
  return (
    containsPhrase(tokens, EXPLICIT_RECEIPTS) ||
    (hasMoney &&
      (hasSource || isBare) &&
      containsPhrase(tokens, CONTEXTUAL_RECEIPTS))
  );
}

/** Returns the clauses that report the payment, or null if there are none. */
function selectReceiptClauses(sentence) {
  const realizedTokens = removeUnrealizedClauses(sentence);
  // "Akın'dan 20 bin aldım, mazota verdim": what the money was then spent on is irrelevant.
  const leadingTokens = takeClausesBefore(realizedTokens, PAYOUTS);
  if (
    hasKind(leadingTokens, 'customer') &&
    leadingTokens.some(isAmountCandidate) &&
    hasReceiptVerb(leadingTokens)
  ) {
    return leadingTokens;
  }
  if (
    !hasReceiptVerb(realizedTokens) &&
    !(
      realizedTokens.length === sentence.length &&
      isShorthandReceipt(realizedTokens)
    )
  ) {
    return null;
  }
  // The customer may be named in a clause that was removed: "Akın çek vermedi, nakit verdi".
  return hasKind(realizedTokens, 'customer')
    ? realizedTokens
    : [...filterByKind(sentence, 'customer'), ...realizedTokens];
}

/** Returns the payload of a `collect` action, or null if the sentence is not one. */
export function readCollection(sentence, today) {
  const tokens = selectReceiptClauses(sentence);
  if (
    !tokens ||
    containsPhrase(sentence, RETRACTIONS) ||
    isPayout(tokens) ||
    isOtherTransaction(tokens)
  ) {
    return null;
  }
  const method = findMethod(tokens);
  const dates = readCollectionDates(tokens, method, today);
  if (dates.date > today) {
    return null;
  }
  return {
    customerId: findRecordId(tokens, 'customer'),
    amount: readCollectionAmount(tokens),
    method,
    ...dates,
  };
}
