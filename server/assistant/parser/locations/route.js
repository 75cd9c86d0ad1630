// Decides which location is the origin and which the destination.
import {
  definePhrases,
  hasAdjacentPhrase,
  matchPhraseAt,
  matchPhraseBefore,
} from '../words/phrases.js';
import {getUniqueValue} from '../words/spans.js';

const ENDPOINT_CUES = [
  {
    endpoint: 'waypoint',
    before: 'via, through, by way of',
    after: 'uzeri(nden)?, ustunden, yolu(ndan|yla|nda), ugra*',
  },
  {
    endpoint: 'origin',
    grammaticalCase: 'ablative',
    before: `
      (cikis|kalkis|yukleme)( (yeri|noktasi))?, nereden, origin
      (load|loads|loaded|loading|pick* up|pickup)( <number>)?( of *)? (in|at), leav(es|ing), left
    `,
    after: 'cikisli, yuklemeli',
  },
  {
    endpoint: 'destination',
    grammaticalCase: 'dative',
    before: `
      (varis|bosaltma|teslim|teslimat)( (yeri|noktasi))?, nereye, istikamet, hedef, destination
      (unload*|deliver*|drop*( off)?|tip*) (in|at), for
    `,
    after: 'varisli, teslimli',
  },
].map(cue => ({
  ...cue,
  before: definePhrases(cue.before),
  after: definePhrases(cue.after),
}));

const ONWARD_CUES = definePhrases('ora?dan( da)?, from there');
const TRIP_NOUNS = definePhrases(
  'sefer*, yuku*, isi, teslim, trip, run, load, job',
);

function findEndpoint(tokens, index) {
  const hasCue = cue => hasAdjacentPhrase(tokens, cue, index);
  // "Aliağa'ya, oradan Kayseri'ye": the load starts where the first leg ends.
  const nextIndex = tokens.findIndex(
    (token, position) => position > index && token.kind === 'location',
  );
  if (
    nextIndex > 0 &&
    tokens[index].grammaticalCase === 'dative' &&
    matchPhraseBefore(tokens, nextIndex, ONWARD_CUES)
  ) {
    return tokens.some(
      token =>
        token.kind === 'location' && token.grammaticalCase === 'ablative',
    )
      ? 'waypoint'
      : 'origin';
  }
  const [waypointCue] = ENDPOINT_CUES;
  const caseCue = ENDPOINT_CUES.find(
    cue => cue.grammaticalCase === tokens[index].grammaticalCase,
  );
  // A cue word counts only for an endpoint that no case ending has filled.
  const isOpen = cue =>
    !tokens.some(
      token =>
        token.kind === 'location' &&
        token.grammaticalCase === cue.grammaticalCase,
    );
  return (
    hasCue(waypointCue)
      ? waypointCue
      : (caseCue ?? ENDPOINT_CUES.filter(isOpen).find(hasCue))
  )?.endpoint;
}

/** Returns {origin, destination}. Either may be undefined. */
export function readRoute(tokens) {
  const locations = tokens.flatMap((token, index) =>
    token.kind === 'location'
      ? {name: token.name, index, endpoint: findEndpoint(tokens, index)}
      : [],
  );
  const listNames = endpoint =>
    locations
      .filter(location => location.endpoint === endpoint)
      .map(({name}) => name);
  const origins = listNames('origin');
  const destinations = listNames('destination');
  const unmarked = [...new Set(listNames(undefined))];

  if (origins.length + destinations.length > 0) {
    return {
      origin: getUniqueValue(origins.length > 0 ? origins : unmarked.slice(-1)),
      destination: getUniqueValue(
        destinations.length > 0 ? destinations : unmarked.slice(-1),
      ),
    };
  }
  if (unmarked.length === 2) {
    return {origin: unmarked[0], destination: unmarked[1]};
  }
  // A trip is named after its destination: "Ankara seferi".
  const namesTrip =
    locations.length === 1 &&
    matchPhraseAt(tokens, locations[0].index + 1, TRIP_NOUNS);
  return namesTrip ? {destination: unmarked[0]} : {};
}
