// An invoice before it is issued. A draft stores the unticked trips, not the ticked ones, so that a trip
// completed later is never forgotten. `initialPrices` maps trip ids to their freight when the draft began.
import isEqual from 'fast-deep-equal';
import Joi from 'joi';
import {MAX_INVOICE_LINES} from '../limits.js';
import {
  DEFAULT_WITHHOLDING_NUM,
  invoiceLineSchema,
  invoices,
} from '../records/invoices.js';
import {compareRecords} from '../store/ordering.js';
import {getUninvoicedTrips} from './uninvoicedTrips.js';

/** Validates toInvoiceFields. `typedLines` only gives a typed line's errors the path of its input. */
export const invoiceDraftSchema = invoices.schema.keys({
  typedLines: Joi.array().items(invoiceLineSchema).sparse().strip(),
});

const mapPricesById = trips =>
  Object.fromEntries(trips.map(trip => [trip.id, trip.freightPrice]));

/** Returns the draft values that tick the customer's completed trips, as many as one invoice can hold. */
export function selectCustomerTrips(books, customerId) {
  const trips = customerId ? getUninvoicedTrips(books, customerId).trips : [];
  return {
    customerId,
    initialPrices: mapPricesById(trips),
    excludedTripIds: trips.slice(MAX_INVOICE_LINES).map(trip => trip.id),
  };
}

/** `id` becomes the invoice's id. A null `date` means the day of issue, however old the draft is by then. */
export const createInvoiceDraft = (books, {id, customerId}) => ({
  id,
  ...selectCustomerTrips(books, customerId),
  date: null,
  typedLines: [],
  vatRate: books.get('business').defaultVat,
  withholdingNum: DEFAULT_WITHHOLDING_NUM,
  stopajRate: 0,
});

/** Returns a draft with the lines and rates of a void invoice. The customer's other trips start unticked. */
export function copyInvoiceToDraft(books, {id, invoice}) {
  const {customerId, lines, vatRate, withholdingNum, stopajRate} = invoice;
  const draft = createInvoiceDraft(books, {id, customerId});
  const invoicedPrices = Object.fromEntries(
    lines
      .filter(line => line.tripId)
      .map(line => [line.tripId, line.unitPrice]),
  );
  return {
    ...draft,
    initialPrices: {...draft.initialPrices, ...invoicedPrices},
    excludedTripIds: Object.keys(draft.initialPrices).filter(
      tripId => !(tripId in invoicedPrices),
    ),
    typedLines: lines.filter(line => !line.tripId),
    vatRate,
    withholdingNum,
    stopajRate,
  };
}

// The trips of the draft's own invoice count too, so the draft reads the same once that invoice arrives.
function listCandidateTrips(books, {id, customerId}) {
  const ownTrips = (books.get('invoices', id)?.lines ?? [])
    .map(line => books.get('trips', line.tripId))
    .filter(trip => trip?.invoiceId === id);
  return [...getUninvoicedTrips(books).trips, ...ownTrips]
    .filter(trip => trip.customerId === customerId)
    .sort(compareRecords);
}

/**
 * Returns the draft's trips as the books now have them, oldest first.
 * rows:          [{trip, isSelected, isNew, previousPrice}], where previousPrice is null unless it changed
 * selectedTrips: the trips of the ticked rows
 * removedCount:  ticked trips that were since invoiced, reopened, deleted or moved to another customer
 */
export function getDraftTrips(books, draft) {
  const excludedIds = new Set(draft.excludedTripIds);
  const trips = listCandidateTrips(books, draft);
  const currentPrices = mapPricesById(trips);
  const rows = trips.map(trip => {
    const initialPrice = draft.initialPrices[trip.id] ?? null;
    return {
      trip,
      isSelected: !excludedIds.has(trip.id),
      isNew: initialPrice === null,
      previousPrice: initialPrice === trip.freightPrice ? null : initialPrice,
    };
  });
  return {
    rows,
    selectedTrips: trips.filter(trip => !excludedIds.has(trip.id)),
    removedCount: Object.keys(draft.initialPrices).filter(
      id => !excludedIds.has(id) && !(id in currentPrices),
    ).length,
  };
}

const isBlankLine = line => !line.description.trim() && line.unitPrice === null;

/** Returns the ticked trips' lines, then the typed ones. `describeTrip(trip)` words a trip's line. */
export const listDraftLines = (books, draft, describeTrip) => [
  ...getDraftTrips(books, draft).selectedTrips.map(trip => ({
    description: describeTrip?.(trip),
    qty: 1,
    unitPrice: trip.freightPrice,
    tripId: trip.id,
  })),
  ...draft.typedLines.filter(line => !isBlankLine(line)),
];

export const toInvoiceFields = (books, draft, {today, describeTrip}) => ({
  customerId: draft.customerId,
  date: draft.date ?? today,
  lines: listDraftLines(books, draft, describeTrip),
  typedLines: draft.typedLines.map(line =>
    isBlankLine(line) ? undefined : line,
  ),
  vatRate: draft.vatRate,
  withholdingNum: draft.withholdingNum,
  stopajRate: draft.stopajRate ?? 0,
});

const listBilledValues = fields => [
  fields.customerId,
  fields.date,
  fields.vatRate,
  fields.withholdingNum,
  fields.stopajRate,
  fields.lines.map(line => [
    line.tripId ?? line.description.trim(),
    line.qty,
    line.unitPrice,
  ]),
];

/** False when the draft changed after the request that issued `invoice`. */
export const matchesIssuedInvoice = (books, draft, invoice) =>
  isEqual(
    listBilledValues(toInvoiceFields(books, draft, {today: invoice.date})),
    listBilledValues(invoice),
  );
