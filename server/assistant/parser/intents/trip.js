// Reads a sentence as a new trip.
import {getSingleDay} from '../dates/readings.js';
import {readRoute} from '../locations/route.js';
import {listMethods} from '../methods.js';
import {COST_WORDS} from '../numbers/roleLabels.js';
import {containsPhrase, definePhrases} from '../words/phrases.js';
import {
  filterByKind,
  findRecordId,
  getUniqueValue,
  hasKind,
} from '../words/spans.js';
import {FUTURE_TENSE, PAST_TENSE, removeNegatedClauses} from './clauses.js';
import {
  COLLECTION_NOUNS,
  CONTEXTUAL_RECEIPTS,
  EXPLICIT_RECEIPTS,
  PAYOUTS,
  PURCHASE_VERBS,
} from './paymentCues.js';
import {readTripLoad} from './tripLoad.js';

const TRIP_NOUNS = definePhrases(
  'sefer*, yuk(u|unu|umuz|ler*)?, navlun*, sevkiyat*, nakliye, is(i)? (al|var|cik|ver|bagla)*, trip, load, job, run, haul, freight, shipment, delivery',
);
const TRANSPORT_VERBS = definePhrases(`
  (gotur|tasi|yukle|yuklu|bosalt|indir|sar[dma]|git[tm]|gid[ei]|cekti|cekece)*, yola cik*
  took, tak(es?|ing), went, go(es|ing)?(?! to), drove, driv(es|ing), ran, haul*, carr(y|ied|ies|ying), deliver*, load(ed|ing), head(ed|ing)
`);
const NEW_TRIP = definePhrases(
  'yeni (bir )?(sefer|yuk), sefer* (ekle|ac|gir|yaz|kay[di]|olustur)*, (yuk|is|sefer)i? (al|ver|bagla|cik|gel)*, (new|add|log|create|record|book|start|got)( (an?|another))?( new)? (trip|load|job)',
);
const NEGATED_TRIP = definePhrases(`
  (git|gotur|tasi|yukle|yuklen|gidil|gide|cik)m([ae](di|mis|y[ae]c)|[iu]yor)*, (sefer|is|yuk)* (ol|yap|al|yapil)m([ae](di|y[ae]c)|[iu]yor)*
  (*nt|not|never)( be)? (go|going|went|happen*|tak*|took|haul*|do|doing|run*|driv*|load*)
`);
// The trip is only what a payment was for: "Bursa seferinin parası".
const TRIP_AS_REASON = definePhrases(
  '(sefer|yuk|is|navlun)(in|inin|un|unun|inden|den), (seferi|navlunu|nakliyesi) (icin|olarak), parasi*, navlununu, ucretini, bedelini, for (the|that|<date>), for <location>*',
);
const OTHER_DOCUMENTS = definePhrases('fatura* kes*, ^invoice, satin, bought');

function isAboutPayment(tokens, {hasRoute, hasLoad}) {
  const isExplicit =
    containsPhrase(tokens, EXPLICIT_RECEIPTS) ||
    containsPhrase(tokens, COLLECTION_NOUNS);
  const movesMoney =
    isExplicit ||
    containsPhrase(tokens, CONTEXTUAL_RECEIPTS) ||
    containsPhrase(tokens, PAYOUTS);
  if (
    containsPhrase(tokens, NEW_TRIP) ||
    (hasRoute && containsPhrase(tokens, TRANSPORT_VERBS))
  ) {
    return false;
  }
  if (hasLoad) {
    return isExplicit && (!hasRoute || containsPhrase(tokens, TRIP_AS_REASON));
  }
  if (!hasRoute || !tokens.some(token => token.isListed)) {
    return (
      isExplicit ||
      listMethods(tokens).length > 0 ||
      (movesMoney && !containsPhrase(tokens, TRANSPORT_VERBS))
    );
  }
  return (
    (isExplicit && !tokens.some(({role}) => role === 'total')) ||
    (movesMoney && containsPhrase(tokens, TRIP_AS_REASON))
  );
}

function isTrip(tokens, {origin, destination}, {hasWeight, hasRate, hasTotal}) {
  const hasRoute = Boolean(origin && destination);
  const hasLoad = hasWeight || hasRate;
  const isExpense = !hasLoad && !hasTotal && containsPhrase(tokens, COST_WORDS);
  if (
    isExpense ||
    containsPhrase(tokens, OTHER_DOCUMENTS) ||
    isAboutPayment(tokens, {hasRoute, hasLoad})
  ) {
    return false;
  }
  const hasTripWord =
    containsPhrase(tokens, TRIP_NOUNS) ||
    containsPhrase(tokens, TRANSPORT_VERBS);
  const hasEndpoint =
    Boolean(origin ?? destination) &&
    (hasLoad || tokens.some(token => token.isListed));
  const hasParty = ['customer', 'driver', 'vehicle'].some(kind =>
    hasKind(tokens, kind),
  );
  const signalCount = [hasTripWord, hasEndpoint, hasWeight, hasRate].filter(
    Boolean,
  ).length;
  const isPriced =
    hasTotal && (hasLoad || hasEndpoint || containsPhrase(tokens, TRIP_NOUNS));
  const hasSupport =
    (isPriced || (hasParty && hasLoad)) &&
    !containsPhrase(tokens, PURCHASE_VERBS);
  return (
    hasRoute ||
    containsPhrase(tokens, NEW_TRIP) ||
    signalCount >= 2 ||
    (signalCount === 1 && hasSupport)
  );
}

function readTripDate(tokens) {
  const tense =
    (containsPhrase(tokens, FUTURE_TENSE) && 'future') ||
    (containsPhrase(tokens, PAST_TENSE) && 'past') ||
    'neutral';
  const days = filterByKind(tokens, 'date').map(token =>
    getSingleDay(
      token.isCalendarDay ? token.neutral : (token[tense] ?? token.neutral),
    ),
  );
  return getUniqueValue(days.filter(Boolean));
}

/** Returns the payload of an `addTrip` action, or null if the sentence is not one. */
export function readTrip(sentence) {
  const isNegated = containsPhrase(sentence, NEGATED_TRIP);
  const tokens = isNegated ? removeNegatedClauses(sentence) : sentence;
  const route = readRoute(tokens);
  const load = readTripLoad(tokens);
  if (
    (isNegated && !containsPhrase(tokens, TRANSPORT_VERBS)) ||
    !isTrip(tokens, route, load)
  ) {
    return null;
  }
  const parties = tokens.filter(
    token => !token.mayBeCargo && !token.record?.archived,
  );
  return {
    ...route,
    date: readTripDate(tokens),
    ...load.fields,
    customerId: findRecordId(parties, 'customer'),
    vehicleId: findRecordId(parties, 'vehicle'),
    driverId: findRecordId(parties, 'driver'),
  };
}
