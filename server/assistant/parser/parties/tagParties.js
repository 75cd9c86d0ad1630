// Replaces each name of a customer or a driver with {kind, record, grammaticalCase}.
// `record` is undefined when the name fits several records equally well.
import {isCalendarWord} from '../dates/calendarWords.js';
import {isNumeral} from '../numbers/numerals.js';
import {isCommonWord} from '../words/commonWords.js';
import {
  definePhrases,
  hasAdjacentPhrase,
  matchPhraseBefore,
  splitWords,
} from '../words/phrases.js';
import {getUniqueValue, replaceSpans} from '../words/spans.js';
import {findSegmentation} from '../words/suffixes.js';
import {isCapitalized} from '../words/tokenize.js';
import {
  createNameEntry,
  listNameMatches,
  listWordReadings,
} from './nameMatching.js';
import {isCargoWord, LEGAL_WORDS, TRADE_WORDS} from './tradeWords.js';

const TITLE_WORDS = new Set([
  ...splitWords(
    'abi agabey usta bey hanim kaptan dayi amca reis firma sirket company firm guy people folks',
  ),
  ...[...LEGAL_WORDS].filter(word => word !== 've'),
]);

const KIND_CUES = {
  customer: {
    before: definePhrases('musteri*, firma, customer( is)?, client( is)?'),
    after: definePhrases(
      'firma*, sirket*, company, firm, guys?, people, folks',
    ),
  },
  driver: {
    before: definePhrases(
      'sofor(u|umuz)?( de)?, surucu, kaptan, driver( is)?, driven by',
    ),
    after: definePhrases(
      'usta*, kaptan*, abi*, gotursun, gitsin, (is )?driving, drives, drove',
    ),
  },
};
const CARGO_PREFIXES = definePhrases('ton(luk|s|nes)?, kilo, kg, of');
const BENEFICIARY_CUE = {
  before: definePhrases('for, from, with'),
  after: definePhrases('icin, adina, ile'),
};

const hasKindCue = (tokens, index, match) =>
  hasAdjacentPhrase(tokens, KIND_CUES[match.entry.kind], index, match.end);
const isOccupation = ({suffix}) => /^c[iu]/.test(suffix);

/** A capital in the middle of a sentence marks a name, unless the word follows a weight. */
function isUsedAsCargo(tokens, index) {
  const token = tokens[index];
  const isProperNoun =
    index > 0 &&
    tokens[index - 1].text !== '.' &&
    isCapitalized(token) &&
    token.raw !== token.raw.toUpperCase();
  return (
    isCargoWord(token) &&
    (!isProperNoun || matchPhraseBefore(tokens, index, CARGO_PREFIXES) > 0)
  );
}

/** Whether the word is part of someone else's name: "Ege Seramik" is not Ege Çimento, nor "Ali Kaya" Hasan Kaya. */
function isPartOfOtherName(tokens, index, match) {
  const previous = tokens[index - 1];
  const next = tokens[match.end];
  const isFirstName =
    match.entry.kind === 'driver' && match.firstKeyIndex === 0;
  const trade =
    !isFirstName && !match.suffix && findSegmentation(next, TRADE_WORDS);
  const followsFirstName =
    match.firstKeyIndex > 0 &&
    index > 0 &&
    previous.kind === 'word' &&
    !previous.suffix &&
    [previous, tokens[index]].every(isCapitalized) &&
    !isCommonWord(previous) &&
    !isCalendarWord(previous);
  return (
    (trade && (isCapitalized(next) || !isCargoWord(next))) ||
    (followsFirstName && !isOccupation(match))
  );
}

function isPlausibleMatch(tokens, index, match, gazetteer) {
  if (match.wordCount > 1) {
    return (
      match.exactCount === match.wordCount ||
      !(
        isCommonWord(tokens[index]) ||
        isNumeral(tokens[index]) ||
        isCommonWord(tokens[match.end - 1])
      )
    );
  }
  const token = tokens[index];
  const word = match.entry.words[match.firstKeyIndex];
  if (isNumeral(token) || isPartOfOtherName(tokens, index, match)) {
    return false;
  }
  if (
    match.exactCount === 0 &&
    (TRADE_WORDS.has(word) || gazetteer.readName(tokens, index))
  ) {
    return false;
  }
  const isGeneric =
    isCommonWord(token) ||
    isCalendarWord(token) ||
    word.length < 3 ||
    (match.entry.kind === 'customer' &&
      match.firstKeyIndex > 0 &&
      TRADE_WORDS.has(word));
  const isMarkedAsName =
    match.firstKeyIndex === 0 &&
    token.suffix &&
    (!isCalendarWord(token) ||
      (match.grammaticalCase !== 'locative' &&
        !isNumeral(tokens[index - 1]) &&
        !isNumeral(tokens[index + 1]))) &&
    token.stem === word &&
    isCapitalized(token);
  // "Çimentodan 9 bin geldi" names the customer by its trade.
  const isTradeAsPayer =
    index === 0 &&
    TRADE_WORDS.has(word) &&
    match.grammaticalCase === 'ablative';
  return (
    !isGeneric ||
    isMarkedAsName ||
    isTradeAsPayer ||
    isOccupation(match) ||
    hasKindCue(tokens, index, match)
  );
}

/** Keeps the matches that score highest on each criterion in turn. */
function selectBestMatches(tokens, index, matches) {
  const criteria = [
    match => match.wordCount,
    match => match.exactCount,
    match => -match.suffix.length,
    match => hasKindCue(tokens, index, match),
    match => !match.entry.record.archived,
    match => match.firstKeyIndex === 0,
    match => match.wordCount === match.entry.words.length,
  ];
  return criteria.reduce((remaining, getScore) => {
    const bestScore = Math.max(...remaining.map(getScore));
    return remaining.filter(match => Number(getScore(match)) === bestScore);
  }, matches);
}

/** Extends a name over the titles after it, which carry the case ending: "Hasan ustaya", "Gıda A.Ş.'den". */
function includeTitles(tokens, {grammaticalCase, end}) {
  const title =
    grammaticalCase === 'nominative' &&
    findSegmentation(tokens[end], TITLE_WORDS);
  return title
    ? includeTitles(tokens, {
        grammaticalCase: title.grammaticalCase,
        end: end + 1,
      })
    : {grammaticalCase, end};
}

function readParty(tokens, index, {readingsByIndex, entries, gazetteer}) {
  const plausibleMatches = listNameMatches(
    readingsByIndex,
    index,
    entries,
  ).filter(match => isPlausibleMatch(tokens, index, match, gazetteer));
  if (plausibleMatches.length === 0) {
    return null;
  }
  const matches = selectBestMatches(tokens, index, plausibleMatches);
  const [match] = matches;
  const isCued =
    hasKindCue(tokens, index, match) ||
    isOccupation(match) ||
    /l[ae]r$/.test(tokens[index].text);
  const isBeneficiary = hasAdjacentPhrase(
    tokens,
    BENEFICIARY_CUE,
    index,
    match.end,
  );
  const party = {
    kind: match.entry.kind,
    record: getUniqueValue(matches.map(({entry}) => entry.record)),
    // "Demir" and "Çelik" are names, but in a trip they are more often the cargo.
    mayBeCargo:
      match.wordCount === 1 &&
      isUsedAsCargo(tokens, index) &&
      !isCued &&
      !isBeneficiary,
    ...includeTitles(tokens, match),
  };
  const isAlsoLocation = gazetteer.readName(tokens, index)?.end >= party.end;
  const isOwner =
    isCued ||
    party.grammaticalCase === 'genitive' ||
    (isBeneficiary && tokens[index - 1]?.text !== 'from');
  if (isAlsoLocation && !isOwner) {
    const {end, ...homonymousParty} = party;
    return {...tokens[index], homonymousParty};
  }
  return party;
}

export function tagParties(tokens, {customers, drivers, gazetteer}) {
  const entries = [
    ...customers.map(customer =>
      createNameEntry('customer', customer, customer.title),
    ),
    ...drivers.map(driver => createNameEntry('driver', driver, driver.name)),
  ];
  const readingsByIndex = tokens.map((_, index) =>
    listWordReadings(tokens, index),
  );
  return replaceSpans(tokens, (_, index) =>
    readParty(tokens, index, {readingsByIndex, entries, gazetteer}),
  );
}
