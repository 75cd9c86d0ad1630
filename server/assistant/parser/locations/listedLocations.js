// Replaces each name in the gazetteer with {kind: 'location', name, grammaticalCase, isListed}.
import {isCommonWord} from '../words/commonWords.js';
import {
  definePhrases,
  matchPhraseBefore,
  splitWords,
} from '../words/phrases.js';
import {replaceSpans} from '../words/spans.js';
import {findSegmentation} from '../words/suffixes.js';

const FACILITY_NOUNS = new Set(
  splitWords(`
  liman fabrika depo osb organize sanayi site bolge serbest hal ocak ocag santiye rafineri tesis merkez gumruk
  gumrug sinir kapi terminal maden koy taraf yon port harbour harbor factory plant depot warehouse quarry
`),
);
const ENGLISH_VAN = definePhrases('(the|a|our|my) van');

/** Extends a location over the facility after it, which carries the case ending: "Mersin limanından". */
export function includeFacility(tokens, location) {
  const facility =
    ['nominative', 'locative', 'genitive'].includes(location.grammaticalCase) &&
    findSegmentation(tokens[location.end], FACILITY_NOUNS);
  return facility
    ? includeFacility(tokens, {
        ...location,
        grammaticalCase: facility.grammaticalCase,
        end: location.end + 1,
      })
    : location;
}

function readListedLocation(tokens, index, gazetteer) {
  const match = gazetteer.readName(tokens, index);
  if (
    !match ||
    (match.end === index + 1 && isCommonWord(tokens[index])) ||
    matchPhraseBefore(tokens, index + 1, ENGLISH_VAN)
  ) {
    return null;
  }
  return includeFacility(tokens, {
    ...match,
    kind: 'location',
    isListed: true,
    homonymousParty: tokens[index].homonymousParty,
  });
}

export const tagListedLocations = (tokens, gazetteer) =>
  replaceSpans(tokens, (_, index) =>
    readListedLocation(tokens, index, gazetteer),
  );
