// Recognizes the numbers that count or value the cargo, which are neither its weight nor its freight price.
import {isCommonWord} from '../words/commonWords.js';
import {
  definePhrases,
  hasAdjacentPhrase,
  matchPhraseAt,
} from '../words/phrases.js';
import {FUTURE_TENSE, PAST_TENSE} from './clauses.js';

const COUNTABLE_GOODS = definePhrases(`
  balya, bas, rulo, kasa, kutu, sandik, varil, bidon, sise, damacana, paket, blok, big ?bag
  tugla, kiremit, briket, bims, pilic, tavuk, civciv, yumurta, koyun, kuzu, dana, fidan, fide
  bales, head, coils, rolls, crates, boxes, cases, barrels, drums, bottles, sacks, pieces, units
  blocks, bricks, tiles, chickens, eggs, sheep
`);
const CARGO_VALUE_CUE = {
  before: definePhrases(`
    (mal|malin|esya|esyanin) (bedeli|tutari), degeri, teminat*
    (cargo|goods)( (is|are))? (worth|value)( (is|of))?, valued at, insured for
  `),
  after: definePhrases('degerinde*, teminat*, worth of'),
};
// Words that follow a price, not a count.
const PRICE_TERMS = definePhrases(`
  pesin, vadeli, veresiye, goturu, sabit, temiz, faturali, faturasiz, olarak, olsun, olur, tutar, eder, yazalim
  agreed, quoted, flat, fixed, even, overall, altogether, upfront, excluding, ex, before, lump
`);
const JOB_NOUNS = definePhrases(
  '(bir )?(is(i|e|ti)?|(yuk|sefer|nakliye|navlun|tasima|sevkiyat|anlasma)*)',
);

/** Whether the number at `index` is a count of goods or their value: "12 bin tuğla", "600 bin liralık mal". */
export function describesCargo(tokens, index) {
  const {unit, grammaticalCase} = tokens[index];
  const isCount =
    !unit && matchPhraseAt(tokens, index + 1, COUNTABLE_GOODS) > 0;
  const modifiesGoods =
    grammaticalCase === 'adjectival' &&
    !matchPhraseAt(tokens, index + 1, JOB_NOUNS);
  return (
    isCount ||
    modifiesGoods ||
    hasAdjacentPhrase(tokens, CARGO_VALUE_CUE, index)
  );
}

/** Whether the word after the number at `index` may be a noun that COUNTABLE_GOODS does not list. */
export function mayCountNextWord(tokens, index) {
  const next = tokens[index + 1];
  return (
    next?.kind === 'word' &&
    !next.isLabel &&
    !isCommonWord(next) &&
    !matchPhraseAt(tokens, index + 1, PRICE_TERMS) &&
    !matchPhraseAt(tokens, index + 1, PAST_TENSE) &&
    !matchPhraseAt(tokens, index + 1, FUTURE_TENSE)
  );
}
