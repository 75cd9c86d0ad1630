// Reads a sentence as money received from a customer.
import {
  getUniqueAmount,
  isAmountCandidate,
  toKurus,
} from '../numbers/amounts.js';
import {COST_WORDS} from '../numbers/roleLabels.js';
import {isWeight} from '../numbers/units.js';
import {findMethod, listMethods} from '../methods.js';
import {isCargoWord} from '../parties/tradeWords.js';
import {isCommonWord} from '../words/commonWords.js';
import {containsPhrase, definePhrases} from '../words/phrases.js';
import {filterByKind, findRecordId, hasKind} from '../words/spans.js';
import {isCapitalized} from '../words/tokenize.js';
import {PAST_TENSE, removeUnrealizedClauses} from './clauses.js';
import {readCollectionDates} from './collectionDates.js';
import {
  COLLECTION_NOUNS,
  CONTEXTUAL_RECEIPTS,
  EXPLICIT_RECEIPTS,
  OTHER_TRANSACTIONS,
  OWN_DEPOSITS,
  PAYOUTS,
  PURCHASE_VERBS,
  SUBJECTLESS_PAYMENTS,
} from './paymentCues.js';

const AMOUNT_ROLES = [undefined, 'total', 'net', 'advance'];

const PAYER = definePhrases(
  '<(customer|location)>:ablative, <customer>:genitive, by <customer>, <customer> tarafindan, musteriden, from, bize, bana, us, me',
);
const PAYEE = definePhrases(`
  <(customer|location)>:dative, *c[iu](y[ae]|l[ae]r[ae]), ustaya, adama, ona, onlara, sofore
  (to|paid) (him|them|the (?!bank|account|office|till|cash|rest|balance|invoice|remaining|full|whole|last|first|<)*)
`);
const BALANCE_STATEMENTS = definePhrases(
  'alaca[kg]*, borc(u|lu*|umuz)?, bakiye*, owe[sd]?, balance, outstanding, overdue, due from, limit*',
);
const GOODS = definePhrases(
  '<number>:adjectival (?!<|odeme|tahsil|bir|sene[td]|vadeli|para|fatura|borc|kis|avans|navlun|sefer|banka)*, mal, malzeme*, parca*, worth of',
);
const OTHER_SOURCES = definePhrases(
  '<driver>*, <vehicle>*, (banka|atm)dan (* ){1,2}(al|cek)*, from (the|an) (bank|atm|till|safe|cash)',
);
const HALF = definePhrases(
  'yarisi(ni)?(?! <method>), half(?! (in |by )?<method>)',
);
const UNCOMPUTED_TOTALS = definePhrases(
  'each, apiece, twice, her biri*, tanesi, ceyregi*, biri(ni)?, third, quarter, <number>* (kere|defa|kez|times)',
);

function isOutgoing(tokens) {
  const hasPayer = containsPhrase(tokens, PAYER);
  return (
    containsPhrase(tokens, PAYOUTS) ||
    (!hasPayer &&
      (containsPhrase(tokens, OWN_DEPOSITS) ||
        containsPhrase(tokens, SUBJECTLESS_PAYMENTS))) ||
    (containsPhrase(
      tokens.filter(token => !token.isListed),
      PAYEE,
    ) &&
      !containsPhrase(tokens, COLLECTION_NOUNS) &&
      !isPaidByCustomer(tokens))
  );
}

const isPaidByCustomer = tokens => {
  const cases = filterByKind(tokens, 'customer').map(
    token => token.grammaticalCase,
  );
  return cases.length > 0 && !cases.includes('dative');
};

function isOtherTransaction(tokens) {
  const isExplicit =
    containsPhrase(tokens, EXPLICIT_RECEIPTS) ||
    containsPhrase(tokens, COLLECTION_NOUNS);
  const hasCustomer = hasKind(tokens, 'customer');
  const mentionsGoods =
    containsPhrase(tokens, GOODS) ||
    tokens.some(
      token =>
        isWeight(token) ||
        (hasCustomer &&
          token.kind === 'word' &&
          isCargoWord(token) &&
          !isCapitalized(token)),
    );
  return (
    containsPhrase(tokens, OTHER_TRANSACTIONS) ||
    (mentionsGoods && !isExplicit) ||
    (containsPhrase(tokens, COST_WORDS) &&
      !(
        hasCustomer &&
        (isExplicit || !containsPhrase(tokens, PURCHASE_VERBS))
      )) ||
    (!hasCustomer &&
      containsPhrase(tokens, OTHER_SOURCES) &&
      !containsPhrase(tokens, COLLECTION_NOUNS))
  );
}

/** A note without a verb, such as "Akın 5000 nakit" or "5,000 from Akın". */
function isShorthandReceipt(tokens) {
  const hasMethod = listMethods(tokens).length > 0;
  const hasPayer = containsPhrase(tokens, PAYER);
  const isPlain = hasMethod
    ? !containsPhrase(tokens, PAST_TENSE)
    : filterByKind(tokens, 'word').every(isCommonWord);
  const isAttributed = hasKind(tokens, 'customer')
    ? hasMethod || hasPayer
    : hasMethod && hasPayer;
  return (
    isPlain &&
    isAttributed &&
    tokens.some(isAmountCandidate) &&
    !containsPhrase(tokens, BALANCE_STATEMENTS)
  );
}

function hasReceiptVerb(tokens) {
  const hasMoney =
    hasKind(tokens, 'method') ||
    tokens.some(isAmountCandidate) ||
    (hasKind(tokens, 'customer') &&
      tokens.some(token => token.kind === 'number' && !token.unit));
  return (
    containsPhrase(tokens, EXPLICIT_RECEIPTS) ||
    (hasMoney && containsPhrase(tokens, CONTEXTUAL_RECEIPTS))
  );
}

/** "İki çek", "3 tane 10 binlik": the sum that was said may be that of each one. */
const hasMultiplier = tokens =>
  tokens.some(
    (token, index) =>
      token.kind === 'number' &&
      token.value > 1 &&
      !isAmountCandidate(token) &&
      (token.unit === 'item' ||
        token.unit === 'percent' ||
        (!token.unit && tokens[index + 1]?.kind === 'method')),
  );

function readAmount(tokens) {
  const numbers = tokens.filter(isAmountCandidate);
  // "100 binin 40 bini": the number in the genitive is the whole debt.
  const debts = numbers.filter(
    ({role, grammaticalCase}) =>
      role === 'debt' || ['genitive', 'ablative'].includes(grammaticalCase),
  );
  const amounts = numbers.filter(
    number => AMOUNT_ROLES.includes(number.role) && !debts.includes(number),
  );
  const totals = amounts.filter(({role}) => role === 'total');
  if (containsPhrase(tokens, HALF) && amounts.length + debts.length === 1) {
    return debts.length === 1 ? toKurus(debts[0], 0.5) : undefined;
  }
  if (containsPhrase(tokens, UNCOMPUTED_TOTALS) || hasMultiplier(tokens)) {
    return getUniqueAmount(totals);
  }
  // "Kalan 20 bini ödedi": the remainder is what was paid.
  const settledDebts = debts.filter(
    ({grammaticalCase}) => grammaticalCase === 'accusative',
  );
  return getUniqueAmount(amounts.length > 0 ? amounts : settledDebts);
}

/** Returns the payload of a `collect` action, or null if the sentence is not one. */
export function readCollection(sentence, today) {
  const tokens = removeUnrealizedClauses(sentence);
  const isReceipt =
    hasReceiptVerb(tokens) ||
    (tokens.length === sentence.length && isShorthandReceipt(tokens));
  // The customer may have been named in a clause that was removed: "Akın çek vermedi, nakit verdi".
  const facts = hasKind(tokens, 'customer')
    ? tokens
    : [...filterByKind(sentence, 'customer'), ...tokens];
  if (!isReceipt || isOutgoing(facts) || isOtherTransaction(facts)) {
    return null;
  }
  const method = findMethod(facts);
  const dates = readCollectionDates(facts, method, today);
  return dates.date > today
    ? null
    : {
        customerId: findRecordId(facts, 'customer'),
        amount: readAmount(facts),
        method,
        ...dates,
      };
}
