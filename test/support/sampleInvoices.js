// Valid invoice lines. Amounts are in kuruş.

export const createTripLine = trip => ({
  description: `${trip.origin} – ${trip.destination}`,
  qty: 1,
  unitPrice: trip.freightPrice,
  tripId: trip.id,
});

export const createTypedLine = fields => ({
  description: 'Bekleme ücreti',
  qty: 1,
  unitPrice: 1_000_000,
  ...fields,
});

/** Returns the fields of an invoice to a sample firm's customer, payable ₺11,600 unless `fields` change it. */
export const getInvoiceFields = (firm, date, fields) => ({
  customerId: firm.customer.id,
  date,
  lines: [createTypedLine()],
  ...fields,
});
