// Matches spoken words against the names of customers and drivers.
import {foldText} from '@yolkasa/books/text';
import {distance} from 'fastest-levenshtein';
import {listSegmentations} from '../words/suffixes.js';
import {LEGAL_WORDS, TRADE_WORDS} from './tradeWords.js';

const NICKNAMES = new Map(
  Object.entries({
    ibo: 'ibrahim',
    memo: 'mehmet',
    memet: 'mehmet',
    haso: 'hasan',
    musti: 'mustafa',
    apo: 'abdullah',
    sulo: 'suleyman',
    huso: 'huseyin',
    iso: 'ismail',
  }),
);

// One edit turns a shorter name into an ordinary word: Hasan and "hasar", Demir and "demiş".
const MIN_SINGLE_WORD_FUZZY_LENGTH = 6;
const MIN_FUZZY_LENGTH = 3;

/** Removes the differences of an English spelling ("Ishik", "Hassan"), a plural, a nickname or a translation. */
const toSoundKey = word =>
  (TRADE_WORDS.get(word) ?? NICKNAMES.get(word) ?? word)
    .replace(/(.{4})l[ae]r$/, '$1')
    .replace(/([sc])h/g, '$1')
    .replace(/(.)\1/g, '$1');

export function createNameEntry(kind, record, name) {
  const words =
    foldText(name)
      .replace(/\ba\.s\b/g, 'as')
      .match(/[a-z]+|\d+/g) ?? [];
  const nameWords = words.filter(
    (word, index) => index === 0 || !LEGAL_WORDS.has(word),
  );
  return {kind, record, words: nameWords, keys: nameWords.map(toSoundKey)};
}

/** Returns the ways to read the word at `index`, alone or joined to the next one ("Öz Türk"). */
export function listWordReadings(tokens, index) {
  const [token, next] = tokens.slice(index, index + 2);
  const listReadings = (word, prefix, end) =>
    (word.stem.length === 1 ? [word] : listSegmentations(word)).map(
      ({stem, suffix, grammaticalCase}) => ({
        key: toSoundKey(prefix + stem),
        suffix,
        grammaticalCase,
        isJoined: prefix !== '',
        end,
      }),
    );
  if (token.kind !== 'word' && token.kind !== 'digits') {
    return [];
  }
  const canJoin = !token.suffix && next?.kind === 'word';
  return [
    ...listReadings(token, '', index + 1),
    ...(canJoin ? listReadings(next, token.text, index + 2) : []),
  ];
}

const isSimilar = (spoken, key) =>
  Math.min(spoken.length, key.length) >= MIN_FUZZY_LENGTH &&
  Math.abs(spoken.length - key.length) <= 1 &&
  distance(spoken, key) <= (key.length >= 8 ? 2 : 1);

function matchWord(readings, keys, keyIndex) {
  const [key, nextKey] = keys.slice(keyIndex, keyIndex + 2);
  const exact = readings.find(reading => reading.key === key);
  if (exact) {
    return {...exact, keyCount: 1, isExact: true};
  }
  const compound =
    nextKey && readings.find(reading => reading.key === key + nextKey);
  if (compound) {
    return {...compound, keyCount: 2, isExact: true};
  }
  const similar = readings.find(
    reading => !reading.isJoined && isSimilar(reading.key, key),
  );
  return similar && {...similar, keyCount: 1, isExact: false};
}

function matchFromKey(readingsByIndex, index, entry, firstKeyIndex) {
  let match = {
    entry,
    firstKeyIndex,
    wordCount: 0,
    exactCount: 0,
    suffix: '',
    end: index,
  };
  for (
    let keyIndex = firstKeyIndex;
    keyIndex < entry.keys.length && !match.suffix;
    keyIndex++
  ) {
    const word = matchWord(
      readingsByIndex[match.end] ?? [],
      entry.keys,
      keyIndex,
    );
    if (word) {
      const {keyCount, isExact, suffix, grammaticalCase, end} = word;
      match = {
        ...match,
        suffix,
        grammaticalCase,
        end,
        wordCount: match.wordCount + keyCount,
        exactCount: match.exactCount + (isExact ? keyCount : 0),
      };
      keyIndex += keyCount - 1;
    } else if (match.wordCount === 0) {
      return null;
    }
  }
  return match.exactCount > 0 ||
    entry.keys[firstKeyIndex].length >= MIN_SINGLE_WORD_FUZZY_LENGTH
    ? match
    : null;
}

/**
 * Returns each match of the words at `index` with the words of a name, in order and with any omitted:
 * {entry, firstKeyIndex, wordCount, exactCount, suffix, grammaticalCase, end}.
 */
export const listNameMatches = (readingsByIndex, index, entries) =>
  entries.flatMap(entry =>
    entry.keys
      .map((_, keyIndex) =>
        matchFromKey(readingsByIndex, index, entry, keyIndex),
      )
      .filter(Boolean),
  );
