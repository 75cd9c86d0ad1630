const DETAIL_SEPARATOR = ' · ';
const ROUTE_SEPARATOR = ' – ';

/**
 * Returns {title, details} for an invoice line: a trip's route, then its date, plate and tonnage.
 * It reads the stored description, because the trip can be edited after the invoice is issued.
 */
export function splitLineDescription({description, tripId}) {
  const parts = description.split(DETAIL_SEPARATOR);
  const route = parts.find(part => part.includes(ROUTE_SEPARATOR));
  return tripId && route
    ? {title: route, details: parts.filter(part => part !== route)}
    : {title: description, details: []};
}
