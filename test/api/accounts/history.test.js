import {setUpFirm} from '../../contract/firm.js';
import {signUpStaff} from '../../support/testClient.js';
import {setUpTestServer} from '../../support/testServer.js';

const testServer = setUpTestServer();
const firm = setUpFirm(testServer);

const listActions = page =>
  page.items.map(({type, action}) => `${type} ${action}`);

test("a record's history has who changed what, and when", async () => {
  const staff = await signUpStaff(testServer, firm);
  const {id} = await firm.createRecord('collections', {amount: 500_000});
  testServer.setTime('2027-05-20T11:30:00Z');
  await staff.patch(`/collections/${id}`, {amount: 450_000});

  expect((await staff.read(`/collections/${id}/history`)).items).toMatchObject([
    {
      action: 'update',
      changedAt: '2027-05-20T11:30:00.000Z',
      user: {uid: staff.user.uid, email: staff.user.email},
      before: {amount: 500_000},
      after: {amount: 450_000},
    },
    {action: 'create', user: {email: firm.user.email}, before: null},
  ]);
});

test("a trip's history includes its own invoices only", async () => {
  const trip = await firm.createCompletedTrip();
  const invoice = await firm.invoiceTrip(trip);
  await firm.create(`/invoices/${invoice.id}/void`);
  await firm.invoiceTrip(await firm.createCompletedTrip());

  expect(listActions(await firm.read(`/trips/${trip.id}/history`))).toEqual([
    'invoices void',
    'invoices create',
    'trips complete',
    'trips create',
  ]);
});

test('an accrued salary has no author', async () => {
  await firm.createRecord('drivers', {monthlySalary: 3_000_000});
  testServer.setTime('2027-06-01T09:00:00Z');
  const [salary] = await firm.listRecords('salaries');

  expect(
    (await firm.read(`/salaries/${salary.id}/history`)).items,
  ).toMatchObject([{action: 'accrueSalaries', user: null}]);
});

test('recent changes include a deletion with the deleted record', async () => {
  const expense = await firm.createRecord('expenses');
  await firm.delete(`/expenses/${expense.id}`);

  expect((await firm.read('/history')).items[0]).toMatchObject({
    type: 'expenses',
    id: expense.id,
    action: 'delete',
    before: expense,
    after: null,
  });
});

test('a page of recent changes is unaffected by later writes', async () => {
  const firstPage = await firm.read('/history?limit=3');
  await firm.createRecord('expenses');
  const lastPage = await firm.read(`/history?after=${firstPage.next}`);

  expect(listActions(firstPage)).toEqual([
    'suppliers create',
    'customers create',
    'drivers create',
  ]);
  expect(listActions(lastPage)).toEqual(['vehicles create', 'business create']);
  expect(lastPage.next).toBeNull();
});
