import {getRecordName} from '@yolkasa/books/figures/directory';
import {
  getFuelPayer,
  getLinePayment,
  getPayingParty,
} from '@yolkasa/books/figures/fuelPayments';

export const formatConsumption = (consumption, format) =>
  `${format.number(consumption, {minDecimals: 1})} L/100\u00a0km`;

/** `payment` is a fuel entry, or its {paidCash, supplierId, driverId}. */
export const describePayment = (payment, {books, t}) =>
  t(`fuel.payments.${getFuelPayer(payment)}`, {
    name: getRecordName(getPayingParty(books, payment)),
  });

export const describeLinePayment = (line, {books, t}) =>
  line.paidBy
    ? describePayment(getLinePayment(line), {books, t})
    : t('trips.payers.none');
