import {expectFieldError, expectRefusal, setUpSharedFirm} from '../firm.js';

const ID = '00000000-0000-4000-8000-000000000000';
const SERVER_OWNED_FIELDS = [
  ['trips', 'status', 'completed'],
  ['trips', 'invoiceId', ID],
  ['trips', 'driverPay', 100],
  ['trips', 'createdBy', ID],
  ['debits', 'businessId', ID],
  ['debits', 'createdRevision', 1],
  ['vehicles', 'plateKey', '34ABC123'],
  ['drivers', 'closedSalaryMonths', []],
];

export function defineEditTests(backend) {
  const firm = setUpSharedFirm(backend);
  let customer;
  const editCustomer = body => firm.patch(`/customers/${customer.id}`, body);

  beforeEach(async () => {
    customer = await firm.createRecord('customers');
  });

  test('edits of different fields both apply', async () => {
    await editCustomer({phone: '0232', base: {phone: null}});
    const {body} = await editCustomer({termDays: 60, base: {termDays: 30}});
    expect(body).toMatchObject({phone: '0232', termDays: 60});
  });

  test('a field changed since `base` gets 409 with the current record', async () => {
    const {body: current} = await editCustomer({termDays: 45});
    const response = await editCustomer({termDays: 60, base: {termDays: 30}});
    expectRefusal(response, 409, 'conflict');
    expect(response.body.current).toEqual(current);
    expect(response.body.fields).toEqual({termDays: {code: 'conflict'}});
  });

  test('a conflict applies none of the edit', async () => {
    const {body: current} = await editCustomer({termDays: 45});
    await editCustomer({
      termDays: 60,
      phone: '0232',
      base: {termDays: 30, phone: null},
    });
    expect(await firm.read(`/customers/${current.id}`)).toEqual(current);
  });

  test('clearing a field that was changed since `base` is a conflict', async () => {
    await editCustomer({phone: '0212'});
    expectRefusal(
      await editCustomer({phone: null, base: {phone: '0232'}}),
      409,
      'conflict',
    );
  });

  test('a field changed to the same value is not a conflict', async () => {
    await editCustomer({termDays: 60});
    expect(
      (await editCustomer({termDays: 60, base: {termDays: 30}})).status,
    ).toBe(200);
  });

  test('values that are equal once normalized are not a conflict', async () => {
    const {id, plate} = firm.vehicle;
    await firm.patch(`/vehicles/${id}`, {plate: '34 XY 99'});
    expect(
      (await firm.patch(`/vehicles/${id}`, {plate: '34xy99', base: {plate}}))
        .status,
    ).toBe(200);
  });

  test('a stale `base` of a field that is not edited is ignored', async () => {
    await editCustomer({termDays: 45});
    const {body} = await editCustomer({phone: '0232', base: customer});
    expect(body).toMatchObject({phone: '0232', termDays: 45});
  });

  test.each([undefined, null])(
    'with `base` %s the last edit wins',
    async base => {
      await editCustomer({termDays: 45});
      expect((await editCustomer({termDays: 60, base})).body.termDays).toBe(60);
    },
  );

  test('of concurrent edits from one `base`, one succeeds', async () => {
    const responses = await Promise.all(
      [10, 20].map(termDays => editCustomer({termDays, base: {termDays: 30}})),
    );
    expect(responses.map(response => response.status).sort()).toEqual([
      200, 409,
    ]);
  });

  test.each([
    ['customers', 'phone', '0232', null],
    ['customers', 'termDays', 60, 30],
    ['customers', 'openingBalance', 100, 0],
    ['fuel', 'time', '07:30', null],
    ['trips', 'tonnage', 24, null],
    ['trips', 'costs', [{kind: 'toll', amount: 100}], []],
  ])('null clears %s.%s', async (type, field, value, expected) => {
    const {id} = await firm.createRecord(type, {[field]: value});
    await firm.patch(`/${type}/${id}`, {[field]: null});
    expect((await firm.read(`/${type}/${id}`))[field]).toEqual(expected);
  });

  test('null cannot clear a required field', async () => {
    expectFieldError(await editCustomer({title: null}), 'title', 'required');
  });

  test.each(SERVER_OWNED_FIELDS)(
    '%s.%s cannot be set by a create or an edit',
    async (type, field, value) => {
      expectFieldError(
        await firm.postRecord(type, {[field]: value}),
        field,
        'notAllowed',
      );
      const {id} = await firm.createRecord(type);
      expectFieldError(
        await firm.patch(`/${type}/${id}`, {[field]: value}),
        field,
        'notAllowed',
      );
    },
  );

  test.each([
    ['id', ID],
    ['enteredAt', '2027-01-01T00:00:00.000Z'],
  ])('an edit cannot set %s', async (field, value) => {
    expectFieldError(await editCustomer({[field]: value}), field, 'notAllowed');
  });
}
