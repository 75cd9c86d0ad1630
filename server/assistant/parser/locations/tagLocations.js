import {isWeight} from '../numbers/units.js';
import {foldPrepositions} from '../words/prepositions.js';
import {filterByKind} from '../words/spans.js';
import {tagListedLocations} from './listedLocations.js';
import {tagUnlistedLocations} from './unlistedLocations.js';

/** Outside a route, "Aydın'dan" is the customer Aydın Tekstil rather than the province. */
function restoreHomonymousParty(tokens) {
  const locations = filterByKind(tokens, 'location');
  if (
    locations.length !== 1 ||
    !locations[0].homonymousParty ||
    tokens.some(isWeight)
  ) {
    return tokens;
  }
  const [{homonymousParty, grammaticalCase}] = locations;
  return tokens.map(token =>
    token === locations[0] ? {...homonymousParty, grammaticalCase} : token,
  );
}

export function tagLocations(tokens, {language, gazetteer}) {
  const withListed = foldPrepositions(tagListedLocations(tokens, gazetteer));
  return restoreHomonymousParty(
    tagUnlistedLocations(withListed, {language, gazetteer}),
  );
}
