// Folds English prepositions into the grammatical case of the name that follows, as Turkish writes them.
import {definePhrases, matchPhraseAt} from './phrases.js';
import {replaceSpans} from './spans.js';

const NAME_KINDS = ['location', 'customer', 'driver'];

export const PREPOSITIONS = {
  ablative: definePhrases('(from|out of|off|ex)( the)?( port of)?'),
  dative: definePhrases('(to|into|towards?|bound for)( the)?( port of)?'),
};

function readPrepositionalPhrase(tokens, index) {
  for (const [grammaticalCase, phrases] of Object.entries(PREPOSITIONS)) {
    const length = matchPhraseAt(tokens, index, phrases);
    const name = tokens[index + length];
    if (
      length > 0 &&
      NAME_KINDS.includes(name?.kind) &&
      name.grammaticalCase === 'nominative'
    ) {
      return {...name, grammaticalCase, end: index + length + 1};
    }
  }
  return null;
}

export const foldPrepositions = tokens =>
  replaceSpans(tokens, readPrepositionalPhrase);
