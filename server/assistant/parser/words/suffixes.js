// Turkish noun suffixes, on folded text.
const CASE_ENDINGS = {
  ablative: 'n?[dt][ae]n',
  locative: 'n?[dt][ae](ki)?',
  instrumental: 'y?l[ae]',
  dative: '[yn]?[ae]',
  genitive: 'n?[iu]n(ki)?|s',
  accusative: '[yns]?[iu]',
  adjectival: 'l[iu]k?',
  distributive: 's?[ae]r',
  ordinal: 'st|nd|rd|th',
  nominative: '',
};

// What may precede the case ending: an occupation (mermer-ci), a plural and a possessive.
const INNER_SUFFIXES = '(c[iu])?(gil)?(l[ae]r)?(s?[iu]|[iu]?m[iu]z)?';

const CASE_PATTERNS = Object.entries(CASE_ENDINGS).map(([name, ending]) => [
  name,
  new RegExp(`^${INNER_SUFFIXES}(${ending})$`),
]);

/** Returns undefined if `suffix` is not a chain of noun suffixes. */
export const getGrammaticalCase = suffix =>
  CASE_PATTERNS.find(([, pattern]) => pattern.test(suffix))?.[0];

/** Returns each way to read a word as {stem, suffix, grammaticalCase}, longest stem first. */
export function listSegmentations({text, stem: writtenStem}) {
  const segmentations = [];
  for (let length = writtenStem.length; length >= 2; length--) {
    const suffix = text.slice(length);
    const grammaticalCase = getGrammaticalCase(suffix);
    if (grammaticalCase) {
      segmentations.push({
        stem: text.slice(0, length),
        suffix,
        grammaticalCase,
      });
    }
  }
  return segmentations;
}

/** Returns the segmentation of `token` whose stem is in `stems`, a Set or a Map. */
export const findSegmentation = (token, stems) =>
  token?.kind === 'word'
    ? listSegmentations(token).find(({stem}) => stems.has(stem))
    : undefined;
