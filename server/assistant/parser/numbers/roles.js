// Pairs each label with one adjacent number, and sets that number's `role`.
import {
  definePhrases,
  matchPhraseAt,
  matchPhraseBefore,
  skipPhrase,
} from '../words/phrases.js';
import {ROLE_LABELS} from './roleLabels.js';
import {isMonetary, isWeight} from './units.js';

export const WEIGHT_ROLES = ['gross', 'tare', 'net', 'weight', 'weighing'];

const LINKS_TO_RIGHT = definePhrases(`
  (is|was|of|at|will be|came to|comes to|costs?|were)( (about|around|now))?, about, around
  da, de, ise, olarak, yaklasik, yine, gene, sey, ee+, tam, icin, parasi, ucreti, bedeli, fiyati
`);
const LINKS_TO_LEFT = definePhrases('(for|on|of|in|worth of)( the)?, da, de');

function canTakeRole(token, role) {
  if (token?.kind !== 'number' || token.role) {
    return false;
  }
  if (WEIGHT_ROLES.includes(role)) {
    return (
      isWeight(token) || (!token.unit && token.grammaticalCase === 'nominative')
    );
  }
  return role === 'reference'
    ? !token.unit && !token.scale && !token.hasOneSeparator
    : isMonetary(token);
}

/** Returns [{role, start, end, numberIndexes}], where `numberIndexes` are the positions the label may describe. */
function listLabels(tokens) {
  const labels = [];
  for (let start = 0; start < tokens.length; start++) {
    const label = ROLE_LABELS.find(({phrases}) =>
      matchPhraseAt(tokens, start, phrases),
    );
    if (label) {
      const end = skipPhrase(tokens, start, label.phrases);
      const indexes = {
        left: start - matchPhraseBefore(tokens, start, LINKS_TO_LEFT) - 1,
        right: skipPhrase(tokens, end, LINKS_TO_RIGHT),
      };
      labels.push({
        role: label.role,
        start,
        end,
        numberIndexes: label.sides.map(side => indexes[side]),
      });
      start = end - 1;
    }
  }
  return labels;
}

/**
 * Labels with a single candidate are paired first. That resolves both "brüt 40 dara 15" and
 * "40 gross 15 tare", where the middle label stands between two numbers. Paired words get `isLabel`.
 */
export function assignRoles(input) {
  const tokens = input.map(token => ({...token}));
  const listCandidates = ({role, numberIndexes}) =>
    numberIndexes
      .map(index => tokens[index])
      .filter(token => canTakeRole(token, role));
  let labels = listLabels(tokens);
  while (labels.length > 0) {
    const label =
      labels.find(candidate => listCandidates(candidate).length <= 1) ??
      labels[0];
    const [number] = listCandidates(label);
    if (number) {
      number.role = label.role;
      for (const token of tokens.slice(label.start, label.end)) {
        token.isLabel = true;
      }
    }
    labels = labels.filter(other => other !== label);
  }
  return tokens;
}
