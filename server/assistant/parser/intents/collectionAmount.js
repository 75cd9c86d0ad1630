// Picks the sum that was paid from among the debts, balances and counts in a sentence.
import {
  getUniqueAmount,
  isAmountCandidate,
  toKurus,
} from '../numbers/amounts.js';
import {containsPhrase, definePhrases} from '../words/phrases.js';

const AMOUNT_ROLES = [undefined, 'total', 'net', 'advance'];

const HALF = definePhrases(
  'yarisi(ni)?(?! <method>), half(?! (in |by )?<method>)',
);
const SHARE_WORDS = definePhrases(
  `
  each, apiece, twice, her biri*, tanesi, ceyregi*, biri(ni)?, third, quarter
  <number>* (kere|defa|kez|times)
`,
);

// In "100 binin 40 bini", the number in the genitive is the whole debt.
const isDebt = ({role, grammaticalCase}) =>
  role === 'debt' || ['genitive', 'ablative'].includes(grammaticalCase);

/** After "iki çek" or "yüzde 30", the sum that was said may not be the sum that was paid. */
function isMultiplier(token, index, tokens) {
  if (token.kind !== 'number' || token.value <= 1 || isAmountCandidate(token)) {
    return false;
  }
  return token.unit
    ? ['item', 'percent'].includes(token.unit)
    : tokens[index + 1]?.kind === 'method';
}

/** Returns the amount in kuruş, or undefined. */
export function readCollectionAmount(tokens) {
  const numbers = tokens.filter(isAmountCandidate);
  const debts = numbers.filter(isDebt);
  const amounts = numbers.filter(
    number => AMOUNT_ROLES.includes(number.role) && !isDebt(number),
  );
  if (containsPhrase(tokens, HALF) && amounts.length + debts.length === 1) {
    return debts.length === 1 ? toKurus(debts[0], 0.5) : undefined;
  }
  if (containsPhrase(tokens, SHARE_WORDS) || tokens.some(isMultiplier)) {
    return getUniqueAmount(amounts.filter(({role}) => role === 'total'));
  }
  // In "kalan 20 bini ödedi", the remainder is what was paid.
  const settledDebts = debts.filter(
    ({grammaticalCase}) => grammaticalCase === 'accusative',
  );
  return getUniqueAmount(amounts.length > 0 ? amounts : settledDebts);
}
