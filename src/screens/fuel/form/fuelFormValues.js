// The fuel form's values: the entry's fields, plus `payer` and `linkKey`, which follow suggestions until the user chooses.
import {listLinkableFuelLines} from '@yolkasa/books/figures/fuelMatches';
import {
  createFuelPayment,
  getFuelPayer,
  getLinePayment,
  suggestFuelPayment,
} from '@yolkasa/books/figures/fuelPayments';
import {parseTime} from '@yolkasa/books/input/times';

const AUTOMATIC = 'automatic';

/** The field that names the party, for the payers that have one. */
export const PARTY_FIELDS = {driver: 'driverId', supplier: 'supplierId'};

export const getLinkKey = ({trip, line}) => `${trip.id}/${line.id}`;

export const toFormValues = (fields, {isNew}) => ({
  ...fields,
  payer: isNew && fields.paidCash === null ? AUTOMATIC : getFuelPayer(fields),
  linkKey: isNew ? AUTOMATIC : null,
});

/** Returns the entry's `fields` and `payer`, the trip lines that it could be (`linkOptions`) and the selected `link`. */
export function resolveFormValues(
  books,
  {payer: chosenPayer, linkKey, ...fields},
) {
  const linkOptions = listLinkableFuelLines(books, fields);
  const link = linkOptions.find(option =>
    linkKey === AUTOMATIC
      ? option.line.amount === fields.amount
      : getLinkKey(option) === linkKey,
  );
  // A linked line stops posting, so the entry takes over its payment.
  const suggestedPayment =
    (link && getLinePayment(link.line)) ??
    suggestFuelPayment(books, fields.vehicleId);
  const isPayerChosen = chosenPayer !== AUTOMATIC;
  const timeText = fields.time?.trim();

  return {
    linkOptions,
    link,
    payer: isPayerChosen ? chosenPayer : getFuelPayer(suggestedPayment),
    fields: {
      ...fields,
      ...(isPayerChosen
        ? createFuelPayment(chosenPayer, fields)
        : suggestedPayment),
      time: timeText ? (parseTime(timeText) ?? timeText) : null,
    },
  };
}
