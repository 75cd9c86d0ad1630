import {expectRefusal, setUpFirm} from '../firm.js';

export function defineInvoiceTests(backend) {
  const firm = setUpFirm(backend);
  let trip;
  let invoice;
  const voidInvoice = () => firm.post(`/invoices/${invoice.id}/void`);

  beforeEach(async () => {
    trip = await firm.createCompletedTrip();
    invoice = await firm.invoiceTrip(trip);
  });

  test('issuing assigns the number and the totals', () => {
    expect(invoice).toMatchObject({
      number: 'FTR2027000001',
      status: 'issued',
      net: 1_000_000,
      vat: 200_000,
      withheld: 40_000,
      stopaj: 0,
      payable: 1_160_000,
    });
  });

  test('issuing debits the payable and does not repeat the income', async () => {
    expect(await firm.readTotals()).toMatchObject({
      customer: 1_160_000,
      income: 1_000_000,
    });
  });

  test('issuing marks the trip as invoiced', async () => {
    expect(await firm.read(`/trips/${trip.id}`)).toMatchObject({
      status: 'invoiced',
      invoiceId: invoice.id,
    });
  });

  test('a line without a trip is income', async () => {
    await firm.createRecord('invoices', {
      lines: [{description: 'Bekleme', qty: 2, unitPrice: 100}],
    });
    expect((await firm.read('/dashboard')).income).toBe(1_000_200);
  });

  test('an invoice can be read and listed', async () => {
    expect(await firm.read(`/invoices/${invoice.id}`)).toEqual(invoice);
    expect(await firm.listRecords('invoices')).toEqual([invoice]);
  });

  test.each(['patch', 'delete'])('an invoice has no %s route', async method => {
    expectRefusal(
      await firm[method](`/invoices/${invoice.id}`),
      404,
      'notFound',
    );
  });

  test('a trip cannot be on two issued invoices', async () => {
    expectRefusal(
      await firm.postRecord('invoices', {lines: invoice.lines}),
      409,
      'tripInvoiced',
    );
  });

  test("a trip line whose price is no longer the trip's gets 409", async () => {
    await voidInvoice();
    await firm.patch(`/trips/${trip.id}`, {freightPrice: 900_000});
    expectRefusal(
      await firm.postRecord('invoices', {lines: invoice.lines}),
      409,
      'tripPriceChanged',
    );
  });

  test("voiding adds an equal credit on the invoice's date", async () => {
    backend.setTime('2027-05-25T09:00:00Z');
    await voidInvoice();
    expect((await firm.readStatement('customer')).items).toMatchObject([
      {
        date: invoice.date,
        kind: 'collection',
        amount: -1_160_000,
        method: null,
      },
      {date: invoice.date, kind: 'debit', amount: 1_160_000},
    ]);
  });

  test('voiding returns the trip to completed', async () => {
    await voidInvoice();
    expect(await firm.read(`/trips/${trip.id}`)).toEqual(trip);
  });

  test('the trip of a void invoice can be deleted', async () => {
    await voidInvoice();
    expect((await firm.delete(`/trips/${trip.id}`)).status).toBe(204);
  });

  test('a second void leaves the trip on its new invoice', async () => {
    await voidInvoice();
    const newInvoice = await firm.invoiceTrip(trip);
    expect((await voidInvoice()).status).toBe(200);
    expect((await firm.read(`/trips/${trip.id}`)).invoiceId).toBe(
      newInvoice.id,
    );
  });
}
