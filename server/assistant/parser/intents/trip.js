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
import {
  FUTURE_TENSE,
  PAST_TENSE,
  removeClauses,
  removeNegatedClauses,
} from './clauses.js';
import {
  COLLECTION_NOUNS,
  CONTEXTUAL_RECEIPTS,
  EXPLICIT_RECEIPTS,
  isExplicitReceipt,
  PAYOUTS,
  PURCHASE_VERBS,
} from './paymentCues.js';
import {inferTripRoles} from './tripNumbers.js';
import {calculatePrice, isRate, isTotal} from './tripPrice.js';
import {calculateTonnage, isLoadFigure} from './tripWeight.js';

const TRIP_NOUNS = definePhrases(
  `
  sefer*, yuk(u|unu|umuz|ler*)?, navlun*, sevkiyat*, nakliye, is(i)? (al|var|cik|ver|bagla)*, trip
  load, job, run, haul, freight, shipment, delivery
`,
);
const TRANSPORT_VERBS = definePhrases(`
  (gotur|tasi|yukle|yuklu|bosalt|indir|sar[dma]|git[tm]|gid[ei]|cekti|cekece)*, yola cik*
  took, tak(es?|ing), went, go(es|ing)?(?! to), drove, driv(es|ing), ran, haul*, carr(y|ied|ies|ying)
  deliver*, load(ed|ing), head(ed|ing)
`);
const NEW_TRIP = definePhrases(
  `
  yeni (bir )?(sefer|yuk), sefer* (ekle|ac|gir|yaz|kay[di]|olustur)*
  (yuk|is|sefer)i? (al|ver|bagla|cik|gel)*
  (new|add|log|create|record|book|start|got)( (an?|another))?( new)? (trip|load|job)
`,
);
const NEGATED_TRIP = definePhrases(`
  (git|gotur|tasi|yukle|yuklen|gidil|gide|cik)m([ae](di|mis|y[ae]c)|[iu]yor)*
  (sefer|is|yuk)* (ol|yap|al|yapil)m([ae](di|y[ae]c)|[iu]yor)*
  (*nt|not|never)( be)? (go|going|went|happen*|tak*|took|haul*|do|doing|run*|driv*|load*)
`);
// The trip is only what a payment was for: "Bursa seferinin parası".
const TRIP_AS_REASON = definePhrases(
  `
  (sefer|yuk|is|navlun)(in|inin|un|unun|inden|den), (seferi|navlunu|nakliyesi) (icin|olarak), parasi*
  navlununu, ucretini, bedelini, for (the|that|<date>), for <location>*, <location> icin
`,
);
const PAYMENT_TERMS = definePhrases(
  '(parasi*|odeme*|vade*) <date>, <date> (ode*|vade*), (pays?|payment|paid|due)( (us|is|on|by|at))? <date>',
);
const DELIVERY_WORDS = definePhrases(
  'indir*, bosal*, teslim*, var(acak|ir|is), unload*, deliver*, arriv*, drop*',
);
const OTHER_DOCUMENTS = definePhrases('fatura* kes*, ^invoice, satin, bought');

function isAboutPayment(tokens, {hasRoute, hasLoad}) {
  const isExplicit = isExplicitReceipt(tokens);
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
  const tokensBeforeRoute = tokens.slice(
    0,
    tokens.findIndex(({kind}) => kind === 'location'),
  );
  return (
    containsPhrase(tokensBeforeRoute, EXPLICIT_RECEIPTS) ||
    containsPhrase(tokens, COLLECTION_NOUNS) ||
    (movesMoney && containsPhrase(tokens, TRIP_AS_REASON))
  );
}

function isTrip(tokens, {origin, destination}) {
  const hasWeight = tokens.some(isLoadFigure);
  const hasRate = tokens.some(isRate);
  const hasTotal = tokens.some(isTotal);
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
    (hasRoute && (signalCount > 0 || hasTotal)) ||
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
  const days = filterByKind(removeClauses(tokens, [PAYMENT_TERMS]), 'date').map(
    token =>
      getSingleDay(
        token.isCalendarDay ? token.neutral : (token[tense] ?? token.neutral),
      ),
  );
  // A trip is dated by its loading, which comes before its delivery.
  const isSchedule =
    days.length === 2 && containsPhrase(tokens, DELIVERY_WORDS);
  return isSchedule ? days[0] : getUniqueValue(days.filter(Boolean));
}

/** Returns the payload of an `addTrip` action, or null if the sentence is not one. */
export function readTrip(sentence) {
  const isNegated = containsPhrase(sentence, NEGATED_TRIP);
  const tokens = inferTripRoles(
    isNegated ? removeNegatedClauses(sentence) : sentence,
  );
  const route = readRoute(tokens);
  if (
    (isNegated && !containsPhrase(tokens, TRANSPORT_VERBS)) ||
    !isTrip(tokens, route)
  ) {
    return null;
  }
  const tonnage = calculateTonnage(tokens);
  const parties = tokens.filter(
    token => !token.mayBeCargo && !token.record?.archived,
  );
  return {
    ...route,
    date: readTripDate(tokens),
    tonnage,
    ...calculatePrice(tokens, tonnage),
    customerId: findRecordId(parties, 'customer'),
    vehicleId: findRecordId(parties, 'vehicle'),
    driverId: findRecordId(parties, 'driver'),
  };
}
