// Splits a sentence into clauses, so that a negation or a promise affects only its own clause.
import {
  containsPhrase,
  definePhrases,
  matchPhraseAt,
} from '../words/phrases.js';

const TURKISH_NEGATED =
  '*\\wm[ae](di|mis|y[ae]c[ae][kg])*, *\\wm[iu]yor*, (ode|ver|gel|git|ol)m[ae]z*';
const TURKISH_FUTURE =
  '(?!alaca[kg]|verecek durum)*\\w[ae]c[ae][kg]*, alacag(iz|im$), (al|ver|gid|gotur|yukl|od)*c[ae][zm]';
const TURKISH_PAST =
  '(?!simdi|kendi|hadi|haydi|kredi|yedi|alti|arti|artik|fiyati|ucreti|lastik|plastik|findik|lojistik|tahsilati|nakdi|neti|yakiti|ozeti|brutu|maliyeti)\\w\\w+([dt][iu](m|k|l[ae]r)?|m[iu]s(l[ae]r|t[iu]|[iu]z)?)';
const ENGLISH_NEGATED =
  'not, never, nothing, (did|does|do|has|have|had|is|was|are|were|wo|ca|could|would)nt, cannot, refus*, failed, no (money|payment|<method>), yet to';
const ENGLISH_FUTURE = 'will, (they|he|she|it)ll, going to, gonna, about to';

const NEGATION = definePhrases(`${TURKISH_NEGATED}, ${ENGLISH_NEGATED}`);

export const FUTURE_TENSE = definePhrases(
  `${TURKISH_FUTURE}, *[iu]yor(uz|um|lar)?, planla*, ${ENGLISH_FUTURE}, going, goes, taking, takes, leaves, leaving, loading, plan*, schedul*, book*`,
);

export const PAST_TENSE = definePhrases(`
  ${TURKISH_PAST}
  took, went, drove, ran, did, was, were, had, made, brought, left, came, got, paid, sent, gave, bought, spent
  (haul|carri|deliver|load|unload|mov|shipp|dropp|pick|complet|finish|transport|fill)ed
`);

const ENGLISH_UNREALIZED = `${ENGLISH_FUTURE}, promis*, supposed, should, would, might, may, must, if, needs? to, has to, wants?, (?<!(was|were) )(expect*|wait(ing)?), ask*, remind*, plans? to, due to`;
const TURKISH_UNREALIZED = `${TURKISH_FUTURE}, *(ir|er|ur|ar)s[ae](k|m|l[ae]r)?, \\w\\w+m[ae]li(yiz|yim)?, lazim, gerek*, bekl[ie](yor|n)*, ist(e|edi*|iyor*|emis*), soz*, hatirlat*, (ode|ver|gonder|yatir)sin`;

const UNREALIZED = definePhrases(
  `${TURKISH_UNREALIZED}, ${ENGLISH_UNREALIZED}`,
);

// A Turkish clause ends with its verb. An English one is cut before the auxiliary that negates or defers it.
const CLAUSE_ENDS = definePhrases(
  `<break>, ${TURKISH_NEGATED}, ${TURKISH_FUTURE}, ${TURKISH_PAST}`,
);
const CLAUSE_STARTS = definePhrases(
  `ama, fakat, ancak, kalan*, gerisi*, but, only, and, ${ENGLISH_NEGATED}, ${ENGLISH_FUTURE}, promis*`,
);

function splitClauses(tokens) {
  const clauses = [];
  tokens.forEach((token, index) => {
    if (
      index === 0 ||
      matchPhraseAt(tokens, index - 1, CLAUSE_ENDS) ||
      matchPhraseAt(tokens, index, CLAUSE_STARTS)
    ) {
      clauses.push([]);
    }
    clauses.at(-1).push(token);
  });
  return clauses;
}

export const removeClauses = (tokens, cues) =>
  splitClauses(tokens)
    .filter(clause => !cues.some(phrases => containsPhrase(clause, phrases)))
    .flat();

/** Returns the clauses before the first one that contains any of `phrases`. */
export function takeClausesBefore(tokens, phrases) {
  const clauses = splitClauses(tokens);
  const index = clauses.findIndex(clause => containsPhrase(clause, phrases));
  return index < 0 ? tokens : clauses.slice(0, index).flat();
}

export const removeNegatedClauses = tokens => removeClauses(tokens, [NEGATION]);

/** Keeps only what has happened: no negation, promise, wish or condition. */
export const removeUnrealizedClauses = tokens =>
  removeClauses(tokens, [NEGATION, UNREALIZED]);
