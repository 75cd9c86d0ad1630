// Replaces each way of paying with {kind: 'method', method}, and picks the sentence's method.
import {containsPhrase, definePhrases, matchPhraseAt} from './words/phrases.js';
import {filterByKind, getUniqueValue, replaceSpans} from './words/spans.js';

const toEntries = lists =>
  Object.entries(lists).map(([method, list]) => ({
    method,
    phrases: definePhrases(list),
  }));

const NAMED_METHODS = toEntries({
  cash: 'nakit(en|le|ten|te|ti|i|imiz)?, nakd(en|i|imiz), kes para, cash(?! (box|book|register|drawer))',
  bank: `havale*, eft*, fast(le|la|ten|tan)?, iban*, (kredi )?kart(la|tan|iyla|indan|i)?, pos(tan|la)?, swift
    (bank |wire )?transfer(le|i)?, wire, (credit )?card
    (ziraat|garanti|akbank|vakif|vakifbank|halkbank|denizbank|yapi kredi)(y?[ae]|[dt][ae]n)`,
  cheque: `cek(i|le|ini|in|inin|ler|leri|lerini|iyle|ten)?, cheques?, by check
    checks?(?! (how|what|who|which|the|if|whether|my|our|on|cash|<customer>|<driver>|<vehicle>|<date>))`,
});

// These suggest a method only when none is named: "elden çek verdi" is a cheque.
const IMPLIED_METHODS = toEntries({
  cash: 'elden, elime, kasaya, (in|by) hand, (cash box|till)',
  bank: `banka*, hesab(a|ima|imiza|imizda), hesapta, yat(ti|mis|irdi*|irmis*|irildi), bank, (the|our|my) account, wired, transferr?ed, deposited`,
});

// A promissory note is none of the three methods.
const UNSUPPORTED_METHODS = definePhrases('sene[td](i|le|ini)?, promissory');

function readMethodName(tokens, index) {
  const entry = NAMED_METHODS.find(({phrases}) =>
    matchPhraseAt(tokens, index, phrases),
  );
  return (
    entry && {
      kind: 'method',
      method: entry.method,
      end: index + matchPhraseAt(tokens, index, entry.phrases),
    }
  );
}

export const tagMethods = tokens => replaceSpans(tokens, readMethodName);

/** Returns every method that the sentence names or, failing that, implies. */
export function listMethods(tokens) {
  const named = filterByKind(tokens, 'method');
  const entries =
    named.length > 0
      ? named
      : IMPLIED_METHODS.filter(({phrases}) => containsPhrase(tokens, phrases));
  return entries.map(({method}) => method);
}

export const findMethod = tokens =>
  containsPhrase(tokens, UNSUPPORTED_METHODS)
    ? undefined
    : getUniqueValue(listMethods(tokens));
