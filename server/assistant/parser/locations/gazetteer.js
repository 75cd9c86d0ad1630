// Looks locations up by their folded spelling.
import {PROVINCES} from '@yolkasa/books/provinces';
import {foldText} from '@yolkasa/books/text';
import {distance} from 'fastest-levenshtein';
import {listSegmentations} from '../words/suffixes.js';
import {LOCATION_NAMES} from './locationNames.js';

const MAX_NAME_WORDS = 4;
// Shorter names are one edit from real ones that are not listed: Muş and Mut, Van and Çan.
const MIN_FUZZY_LENGTH = 5;
// Without a possessive before it, so that "karşıya" is not Kars.
const LOCATION_SUFFIX = /^(n?[dt][ae](n|ki)?|[yn]?[ae]|n?[iu]n)?$/;

const toKey = name => foldText(name).replace(/[^a-z0-9]/g, '');
const toEntries = names => names.map(name => [toKey(name), name]);

const BUILT_IN_ENTRIES = toEntries([...PROVINCES, ...LOCATION_NAMES]);

/** `locations` are the origins and destinations of the business's own trips. */
export function createGazetteer(locations) {
  const namesByKey = new Map([...toEntries(locations), ...BUILT_IN_ENTRIES]);
  const fuzzyKeys = [...new Set([...PROVINCES, ...locations].map(toKey))];

  return {
    /** Reads the longest listed name at `index` as {name, grammaticalCase, end}. */
    readName(tokens, index) {
      let match = null;
      let prefix = '';
      for (
        let end = index + 1;
        end <= index + MAX_NAME_WORDS && tokens[end - 1]?.kind === 'word';
        end++
      ) {
        const token = tokens[end - 1];
        for (const {stem, suffix, grammaticalCase} of listSegmentations(
          token,
        ).reverse()) {
          const name = namesByKey.get(prefix + stem);
          if (
            name &&
            (token.suffix
              ? suffix === token.suffix
              : LOCATION_SUFFIX.test(suffix))
          ) {
            match = {name, grammaticalCase, end};
          }
        }
        prefix += token.text;
      }
      return match;
    },

    /** Returns the one province or own location that is a single edit from `name`. */
    findSimilarName(name) {
      const key = toKey(name);
      const matches = fuzzyKeys.filter(
        candidate =>
          Math.max(key.length, candidate.length) >= MIN_FUZZY_LENGTH &&
          distance(candidate, key) === 1,
      );
      return matches.length === 1 ? namesByKey.get(matches[0]) : undefined;
    },
  };
}
