// Finds an origin or a destination that the gazetteer lacks, from the grammar around it.
import {MAX_NAME_LENGTH} from '@yolkasa/books/limits';
import {isCargoWord} from '../parties/tradeWords.js';
import {isCommonWord} from '../words/commonWords.js';
import {
  definePhrases,
  matchPhraseAt,
  matchPhraseBefore,
} from '../words/phrases.js';
import {PREPOSITIONS} from '../words/prepositions.js';
import {replaceSpans} from '../words/spans.js';
import {isCapitalized} from '../words/tokenize.js';
import {includeFacility} from './listedLocations.js';

const MAX_NAME_WORDS = 3;
// The stem, and the ending that Turkish phonology allows after it.
const UNMARKED_ENDINGS = {
  ablative: /^(.{2,}s[iu])nd[ae]n$|^(.+[cfhkpst])t[ae]n$|^(.{3,})d[ae]n$/,
  dative: /^(.{2,}s[iu])n[ae]$|^(.{2,}[aeiou])y[ae]$|^(.+[^aeiou])[ae]$/,
};
const CALENDAR_DISTRICTS = /^(carsamba|persembe|pazar(?!tesi)|aralik|ocaktan)/;
const OTHER_ENDPOINT = {
  ablative: definePhrases('<location>:dative'),
  dative: definePhrases('<location>:ablative'),
};
const CORRECTION_PREFIX = definePhrases(
  '<location>*( <break>)?( (yok|pardon|degil|hayir|no|sorry))+( <break>)?',
);
const OWNER_PREFIX = definePhrases('<customer>:genitive');
const CARGO_PREFIX = definePhrases('of, some');

const capitalizeWord = word =>
  word[0].replace('i', 'İ').toUpperCase() + word.slice(1);

function getWord(token) {
  if (token?.kind === 'date') {
    return CALENDAR_DISTRICTS.test(token.sourceWord?.text)
      ? token.sourceWord
      : undefined;
  }
  return token?.kind === 'word' && !token.isLabel ? token : undefined;
}

const canBeName = word =>
  Boolean(word) &&
  word.text.length > 1 &&
  !isCommonWord(word) &&
  !isCargoWord(word);
const isProperNoun = token =>
  token?.kind === 'word' &&
  !token.suffix &&
  isCapitalized(token) &&
  canBeName(token);

function findUnmarkedStem(word, grammaticalCase) {
  const stem =
    canBeName(word) &&
    UNMARKED_ENDINGS[grammaticalCase].exec(word.text)?.slice(1).find(Boolean);
  // The y of "-köy" and "-çay" belongs to the name, not to the dative.
  return (
    stem &&
    word.raw.slice(
      0,
      stem.length + (/(ko|sara|^ca)y[ae]$/.test(word.text) ? 1 : 0),
    )
  );
}

/** Without an apostrophe or a capital, a word is a location only beside the other end of the route. */
function isAdjacentToEndpoint(tokens, index, grammaticalCase) {
  const phrases = OTHER_ENDPOINT[grammaticalCase];
  const next = getWord(tokens[index + 1]);
  const precedesDestination =
    grammaticalCase === 'ablative' &&
    next &&
    (next.grammaticalCase === 'dative' || findUnmarkedStem(next, 'dative'));
  return (
    precedesDestination ||
    matchPhraseBefore(tokens, index, phrases) ||
    matchPhraseAt(tokens, index + 1, phrases)
  );
}

function readTurkishName(tokens, index, grammaticalCase) {
  const word = getWord(tokens[index]);
  if (
    !word ||
    (!isCapitalized(word) && matchPhraseBefore(tokens, index, OWNER_PREFIX))
  ) {
    return null;
  }
  const end = index + 1;
  const isAnchored = isAdjacentToEndpoint(tokens, index, grammaticalCase);
  const isPlainWord = tokens[index].kind === 'word';
  if (word.suffix) {
    return (
      word.grammaticalCase === grammaticalCase &&
      (isAnchored || (isPlainWord && canBeName(word))) && {
        words: [word.raw],
        end,
      }
    );
  }
  const facility =
    canBeName(word) &&
    isPlainWord &&
    includeFacility(tokens, {grammaticalCase: 'nominative', end});
  if (
    facility.grammaticalCase === grammaticalCase &&
    isCapitalized(word) &&
    !findUnmarkedStem(word, 'ablative')
  ) {
    return {words: [word.raw], end: facility.end};
  }
  const stem = findUnmarkedStem(word, grammaticalCase);
  if (
    stem &&
    (isAnchored ||
      (index > 0 &&
        isPlainWord &&
        isCapitalized(word) &&
        word.raw !== word.raw.toUpperCase() &&
        !isProperNoun(tokens[end]) &&
        !tokens[end]?.suffix))
  ) {
    return {words: [stem], end};
  }
  const next = tokens[end];
  const startsCompound =
    isProperNoun(word) &&
    isPlainWord &&
    next?.kind === 'word' &&
    next.grammaticalCase === grammaticalCase &&
    isCapitalized(next);
  return startsCompound && {words: [word.raw, next.raw], end: end + 1};
}

function readEnglishWords(tokens, index) {
  const word = getWord(tokens[index]);
  const isName =
    word &&
    (canBeName(word)
      ? isCapitalized(word) || !/(ed|ing)$/.test(word.text)
      : word.raw === 'Of');
  if (!isName) {
    return null;
  }
  let end = index + 1;
  while (
    end < index + MAX_NAME_WORDS &&
    isCapitalized(word) &&
    isProperNoun(tokens[end])
  ) {
    end += 1;
  }
  const words = [word, ...tokens.slice(index + 1, end)].map(({raw}) => raw);
  return includeFacility(tokens, {words, grammaticalCase: 'nominative', end});
}

function readEnglishName(tokens, index, grammaticalCase) {
  const prepositionLength = matchPhraseAt(
    tokens,
    index,
    PREPOSITIONS[grammaticalCase],
  );
  const name = readEnglishWords(tokens, index + prepositionLength);
  if (!name || prepositionLength > 0) {
    return name;
  }
  // An origin needs no preposition before "to Bursa".
  const isVerbOrCargo =
    /(ed|ing)$/.test(name.words[0]) ||
    matchPhraseBefore(tokens, index, CARGO_PREFIX);
  return (
    grammaticalCase === 'ablative' &&
    !isVerbOrCargo &&
    matchPhraseAt(tokens, name.end, OTHER_ENDPOINT.ablative) &&
    name
  );
}

function tagEndpoint(tokens, grammaticalCase, {language, gazetteer}) {
  const isFilled = tokens.some(
    token =>
      token.kind === 'location' && token.grammaticalCase === grammaticalCase,
  );
  const readName = language === 'tr' ? readTurkishName : readEnglishName;
  return replaceSpans(tokens, (_, index) => {
    const match =
      (!isFilled || matchPhraseBefore(tokens, index, CORRECTION_PREFIX)) &&
      readName(tokens, index, grammaticalCase);
    if (!match) {
      return null;
    }
    const name = match.words
      .map(capitalizeWord)
      .join(' ')
      .slice(0, MAX_NAME_LENGTH);
    return {
      kind: 'location',
      name: gazetteer.findSimilarName(name) ?? name,
      grammaticalCase,
      end: match.end,
    };
  });
}

export function tagUnlistedLocations(tokens, context) {
  // The endpoint with the more distinctive marker goes first, and then anchors the other.
  const cases =
    context.language === 'tr' ? ['ablative', 'dative'] : ['dative', 'ablative'];
  return cases.reduce(
    (result, grammaticalCase) => tagEndpoint(result, grammaticalCase, context),
    tokens,
  );
}
