import {splitWords} from './phrases.js';

const MARKER_WORDS = {
  en: new Set(
    splitWords(`
    the to from for and by we us our how what much paid pay received got collected tons tonnes per cash cheque
    thousand hundred yesterday today tomorrow this last month week owe owes trip
  `),
  ),
  tr: new Set(
    splitWords(`
    bin yuz bir iki uc dort bes alti yedi sekiz dokuz yirmi otuz kirk elli bucuk tonu navlun sefer icin nakit
    havale aldim aldik odedi verdi geldi tahsilat dun bugun yarin bu gecen ay hafta ne kadar kac
  `),
  ),
};

/** Returns the language of the sentence, which may differ from the app's `language`. "On" is 10 only in Turkish. */
export function detectLanguage(tokens, language) {
  const countMarkers = code =>
    tokens.filter(({text}) => MARKER_WORDS[code].has(text)).length;
  const otherLanguage = language === 'tr' ? 'en' : 'tr';
  return countMarkers(otherLanguage) > countMarkers(language)
    ? otherLanguage
    : language;
}
