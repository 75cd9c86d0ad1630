// Rejoins Turkish case endings that were written as words: "İzmir den Bursa ya".
import {replaceSpans} from './spans.js';
import {createToken} from './tokenize.js';

function isDetachedSuffix(host, {kind, text}) {
  if (
    kind !== 'word' ||
    host.suffix ||
    !['word', 'digits'].includes(host.kind)
  ) {
    return false;
  }
  // "ya" is also an interjection, so an ending must fit the last letter of its host.
  const pattern = /[aeiou]$/.test(host.text)
    ? /^(n?d[ae]n|[yn]a|ye|n[iu]n)$/
    : /^([dt][ae]n|[ae]|[iu]n)$/;
  // By vowel harmony, "un" after any other vowel is the word for flour.
  return (
    pattern.test(text) && (text !== 'un' || /[ou][^aeiou]+$/.test(host.text))
  );
}

function readSuffixedWord(tokens, index) {
  const [host, next, following] = tokens.slice(index, index + 3);
  const isConjunction = next?.text === 'ya' && following?.text === 'da';
  return (
    next &&
    !isConjunction &&
    isDetachedSuffix(host, next) && {
      ...host,
      ...createToken(host.kind, host.raw, next.text),
      end: index + 2,
    }
  );
}

export const attachDetachedSuffixes = tokens =>
  replaceSpans(tokens, readSuffixedWord);
