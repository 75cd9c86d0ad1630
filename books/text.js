// Turkish search and collation by table, because Intl support differs between JavaScript engines.
const ASCII_EQUIVALENTS = {
  ç: 'c',
  ğ: 'g',
  ı: 'i',
  ö: 'o',
  ş: 's',
  ü: 'u',
  â: 'a',
  î: 'i',
  û: 'u',
};
const COLLATION_ORDER = ' 0123456789abcçdefgğhıijklmnoöpqrsştuüvwxyz';

const toTurkishLowerCase = text =>
  text.replace(/İ/g, 'i').replace(/I/g, 'ı').toLowerCase();

/** Lower-cases `text` and removes diacritics: "IŞIK" becomes "isik". */
export const foldText = text =>
  toTurkishLowerCase(text)
    .replace(/[çğıöşüâîû]/g, letter => ASCII_EQUIVALENTS[letter])
    .replace(/[\u0300-\u036f]/g, '');

// Folding is most of a search's cost, and names repeat across rows and keystrokes.
const MAX_SEARCH_KEY_COUNT = 50_000;
const searchKeysByText = new Map();

function getSearchKey(text) {
  let key = searchKeysByText.get(text);
  if (key === undefined) {
    if (searchKeysByText.size === MAX_SEARCH_KEY_COUNT) {
      searchKeysByText.clear();
    }
    // Spaces are removed so that "34abc" finds "34 ABC 123".
    key = foldText(String(text ?? '')).replace(/\s/g, '');
    searchKeysByText.set(text, key);
  }
  return key;
}

/** Returns a predicate that is true when each word of `query` occurs in one of the given texts. */
export function createSearchMatcher(query) {
  const terms = foldText(query).split(/\s+/).filter(Boolean);
  return texts => {
    const content = texts.map(getSearchKey).join('|');
    return terms.every(term => content.includes(term));
  };
}

function getCollationWeight(character) {
  const letter = COLLATION_ORDER.includes(character)
    ? character
    : ASCII_EQUIVALENTS[character];
  return letter
    ? COLLATION_ORDER.indexOf(letter)
    : COLLATION_ORDER.length + character.charCodeAt(0);
}

export function compareTurkish(first, second) {
  const left = toTurkishLowerCase(first);
  const right = toTurkishLowerCase(second);
  for (let index = 0; index < Math.min(left.length, right.length); index++) {
    const difference =
      getCollationWeight(left[index]) - getCollationWeight(right[index]);
    if (difference !== 0) {
      return difference;
    }
  }
  return left.length - right.length;
}

/** Returns a company's title as people say it: "Akın Lojistik" for "Akın Lojistik Ltd. Şti.". */
export const shortenTitle = title => title.split(/\s+/).slice(0, 2).join(' ');
