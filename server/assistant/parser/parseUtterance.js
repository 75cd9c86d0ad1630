// The assistant's parser. It is pure and imports nothing from Node.
// Each pass replaces the words that it recognizes with typed tokens; the intent is read from the result.
import {applyCorrections} from './corrections/applyCorrections.js';
import {tagDates} from './dates/tagDates.js';
import {readIntent} from './intents/readIntent.js';
import {createGazetteer} from './locations/gazetteer.js';
import {tagLocations} from './locations/tagLocations.js';
import {tagMethods} from './methods.js';
import {markRanges} from './numbers/amounts.js';
import {markNumerals} from './numbers/numerals.js';
import {assignRoles} from './numbers/roles.js';
import {tagNumbers} from './numbers/tagNumbers.js';
import {attachUnits} from './numbers/units.js';
import {tagParties} from './parties/tagParties.js';
import {tagVehicles} from './parties/tagVehicles.js';
import {attachDetachedSuffixes} from './words/detachedSuffixes.js';
import {detectLanguage} from './words/language.js';
import {tokenize} from './words/tokenize.js';

/**
 * Returns {action, payload}. `customers`, `drivers` and `vehicles` are the business's records,
 * and `locations` are the origins and destinations of its trips.
 */
export function parseUtterance({
  text,
  language: appLanguage,
  today,
  customers,
  drivers,
  vehicles,
  locations = [],
}) {
  const gazetteer = createGazetteer(locations);
  let tokens = tokenize(text);
  const language = detectLanguage(tokens, appLanguage);
  tokens = markNumerals(tokens, language);
  // Plates and names come before numbers, because both can contain numerals.
  tokens = tagVehicles(tokens, vehicles);
  tokens = language === 'tr' ? attachDetachedSuffixes(tokens) : tokens;
  tokens = tagParties(tokens, {customers, drivers, gazetteer});
  tokens = attachUnits(tagNumbers(tokens, language));
  tokens = tagDates(tokens, today);
  tokens = assignRoles(tokens);
  tokens = tagMethods(tokens);
  tokens = tagLocations(tokens, {language, gazetteer});
  tokens = markRanges(applyCorrections(tokens));
  return readIntent(tokens, today);
}
