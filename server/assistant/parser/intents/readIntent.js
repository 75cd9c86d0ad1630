// Chooses the action from the mood of the sentence: a withdrawal, a question or a statement.
import {isAmountCandidate} from '../numbers/amounts.js';
import {isWeight} from '../numbers/units.js';
import {containsPhrase, definePhrases} from '../words/phrases.js';
import {hasKind} from '../words/spans.js';
import {PAST_TENSE, removeUnrealizedClauses} from './clauses.js';
import {readCollection} from './collection.js';
import {readReport} from './report.js';
import {readTrip} from './trip.js';

const WITHDRAWALS = definePhrases(`
  iptal*, vazgec*, bos ?ver*, sil(in|er|sene|elim)?, unut, (kaydet|yaz|ekle|gir)m[ae](yin)?
  (sefer|is)i? yatti
  cancel*, never ?mind, forget (it|that|about), delete, remove, undo, (called|is) off, fell through
  (dont|do not) (add|save|record|log|book|enter)
`);
const QUESTION_WORDS = definePhrases(`
  ne(dir|ymis|ydi|ler*|kadar|ye|den)?, kac(a|ta|tir|ti|tan)?, nasil*, hangi*, kim(e|in|de|den|ler*)?
  nere*, m[iu](y[iu][zm]|d[iu]r|yd[iu]|s[iu]n*)?
  goster*, soyle(r|sene)?, listele*, rapor*, ozet*, ogren*, gor(mek|eyim|elim|ebilir*)
  bak(ayim|alim|sana), hesapla*
  hows?, whats?, which(?! (is|makes|comes)), whos?, where, when, why, show, tell me, give me, list
  report, summary, check, (want|like|need) to (see|know), let me (see|know), pull up, ^any
  ^(did|does|do|has|have|is|are|am|was|were) (we|i|they|there|any*|<customer>*|<driver>*|<vehicle>)
`);
const ENTRY_REQUESTS = definePhrases(`
  (ekle|yaz|gir|kayde[td]|isle|olustur|ac)([aei]r|y?[ae]bilir|s[ae]n[ae]|[iy]+n|[ae]lim|iver)?(?<!isler)
  yeni, (tamam|olur) m[iu]
  add, record, log, enter, create, book(?<!cash book), save, put, new
`);

const READERS = {
  addTrip: readTrip,
  collect: readCollection,
  report: readReport,
};

function listPossibleActions(tokens) {
  if (containsPhrase(tokens, WITHDRAWALS)) {
    return [];
  }
  const isQuestion =
    containsPhrase(tokens, QUESTION_WORDS) || hasKind(tokens, 'question');
  if (containsPhrase(tokens, ENTRY_REQUESTS)) {
    return isQuestion
      ? ['addTrip', 'collect', 'report']
      : ['addTrip', 'collect'];
  }
  if (isQuestion) {
    // "24 ton, tonu 900, ne eder?" is answered by the trip's card.
    const isPricedTrip =
      hasKind(tokens, 'location') &&
      (tokens.some(isWeight) || tokens.some(isAmountCandidate));
    return isPricedTrip || tokens.some(({role}) => role === 'rate')
      ? ['addTrip', 'report']
      : ['report'];
  }
  // A bare topic, such as "bu ayın cirosu", is a question too.
  const isTopic =
    !tokens.some(token => isAmountCandidate(token) || token.unit) &&
    !containsPhrase(tokens, PAST_TENSE) &&
    removeUnrealizedClauses(tokens).length === tokens.length;
  return isTopic ? ['addTrip', 'report', 'collect'] : ['addTrip', 'collect'];
}

/** Returns {action, payload}. The payload has no key for a field that is absent or in doubt. */
export function readIntent(tokens, today) {
  for (const action of listPossibleActions(tokens)) {
    const fields = READERS[action](tokens, today);
    if (fields) {
      return {
        action,
        payload: Object.fromEntries(
          Object.entries(fields).filter(([, value]) => value !== undefined),
        ),
      };
    }
  }
  return {action: 'unknown', payload: {}};
}
