import {createClient, signUpOwner} from '../support/testClient.js';
import {setUpTestServer} from '../support/testServer.js';

const SALARY = 3_000_000;

// Every test starts on 20 May 2027.
const testServer = setUpTestServer();
const secondServer = setUpTestServer();

let owner;

beforeEach(async () => {
  owner = await signUpOwner(testServer.send);
});

const setDay = day => testServer.setTime(`${day}T09:00:00Z`);

const createDriver = fields =>
  owner.create('/drivers', {
    name: 'Hasan Kaya',
    monthlySalary: SALARY,
    perTripPay: 0,
    ...fields,
  });

/** Returns [date, amount] pairs, oldest first. */
async function listSalaries(client = owner) {
  const {items} = await client.read('/salaries');
  return items.map(({date, amount}) => [date, amount]).reverse();
}

async function getLatestSalaryPath() {
  const {items} = await owner.read('/salaries');
  return `/salaries/${items[0].id}`;
}

test('the first salary posts at midnight in Istanbul on the first of next month', async () => {
  await createDriver();
  testServer.setTime('2027-05-31T20:59:59Z');
  expect(await listSalaries()).toEqual([]);

  testServer.setTime('2027-05-31T21:00:00Z');
  expect(await owner.read('/dashboard')).toMatchObject({
    expense: SALARY,
    payables: SALARY,
  });
});

test('an earlier first month posts at once, across a year end', async () => {
  await createDriver({salaryFrom: '2026-12'});
  expect((await listSalaries()).map(([date]) => date)).toEqual([
    '2026-12-01',
    '2027-01-01',
    '2027-02-01',
    '2027-03-01',
    '2027-04-01',
    '2027-05-01',
  ]);
});

test('the first request after downtime sees every missed month', async () => {
  const driver = await createDriver();
  setDay('2027-08-02');
  const {closing, items} = await owner.read(`/drivers/${driver.id}/statement`);
  expect(closing).toBe(9_000_000);
  expect(items.map(({date}) => date)).toEqual([
    '2027-08-01',
    '2027-07-01',
    '2027-06-01',
  ]);
});

test('a raise after downtime applies only to later months', async () => {
  const driver = await createDriver();
  setDay('2027-07-15');
  await owner.patch(`/drivers/${driver.id}`, {monthlySalary: 3_500_000});
  setDay('2027-08-01');
  expect(await listSalaries()).toEqual([
    ['2027-06-01', SALARY],
    ['2027-07-01', SALARY],
    ['2027-08-01', 3_500_000],
  ]);
});

test('a first salary is not backdated over the unsalaried months', async () => {
  const driver = await createDriver({monthlySalary: 0});
  setDay('2027-07-15');
  await owner.patch(`/drivers/${driver.id}`, {monthlySalary: SALARY});
  setDay('2027-08-01');
  expect(await listSalaries()).toEqual([['2027-08-01', SALARY]]);
});

test('a month that begins while the driver is archived pays nothing', async () => {
  const driver = await createDriver();
  setDay('2027-06-10');
  await owner.patch(`/drivers/${driver.id}`, {archived: true});
  setDay('2027-08-10');
  await owner.patch(`/drivers/${driver.id}`, {archived: false});
  setDay('2027-09-01');
  expect(await listSalaries()).toEqual([
    ['2027-06-01', SALARY],
    ['2027-09-01', SALARY],
  ]);
});

test('an edited salary keeps its amount, and the next month pays in full', async () => {
  await createDriver({salaryFrom: '2027-05'});
  await owner.patch(await getLatestSalaryPath(), {amount: 1_100_000});
  setDay('2027-06-01');
  expect(await listSalaries()).toEqual([
    ['2027-05-01', 1_100_000],
    ['2027-06-01', SALARY],
  ]);
});

test('a deleted salary is never posted again', async () => {
  const driver = await createDriver({salaryFrom: '2027-05'});
  await owner.delete(await getLatestSalaryPath());
  await owner.patch(`/drivers/${driver.id}`, {salaryFrom: '2027-04'});
  setDay('2027-06-01');
  expect(await listSalaries()).toEqual([
    ['2027-04-01', SALARY],
    ['2027-06-01', SALARY],
  ]);
});

test('a typed salary takes the place of the automatic one', async () => {
  const driver = await createDriver();
  await owner.create('/salaries', {
    driverId: driver.id,
    date: '2027-05-15',
    amount: 1_500_000,
  });
  await owner.patch(`/drivers/${driver.id}`, {salaryFrom: '2027-05'});
  expect(await listSalaries()).toEqual([['2027-05-15', 1_500_000]]);
});

test('a second salary for a month is rejected', async () => {
  const driver = await createDriver({salaryFrom: '2027-05'});
  const response = await owner.post('/salaries', {
    driverId: driver.id,
    date: '2027-05-15',
    amount: SALARY,
  });
  expect(response).toMatchObject({status: 409, body: {code: 'salaryExists'}});
});

test('two servers that catch up concurrently post each month once', async () => {
  await createDriver();
  const servers = [testServer, secondServer];
  servers.forEach(server => server.setTime('2027-07-01T09:00:00Z'));
  const results = await Promise.all(
    [...servers, ...servers, ...servers].map(server =>
      listSalaries(createClient(server.send, owner.token)),
    ),
  );
  expect(results).toEqual(
    Array(6).fill([
      ['2027-06-01', SALARY],
      ['2027-07-01', SALARY],
    ]),
  );
});
