import {createSampleFirm} from '../support/sampleRecords.js';
import {signUpOwner} from '../support/testClient.js';
import {setUpTestServer, TODAY} from '../support/testServer.js';

const {send} = setUpTestServer();

let owner;
beforeAll(async () => {
  owner = await signUpOwner(send);
});

test.each([
  ['from=2027-01-01&to=2027-01-31', {group: {code: 'required'}}],
  ['group=day', {from: {code: 'required'}, to: {code: 'required'}}],
  [
    'group=year&from=2027-01-01&to=2027-01-31',
    {group: {code: 'invalidChoice'}},
  ],
  ['group=day&from=2027-02-01&to=2027-01-31', {to: {code: 'endBeforeStart'}}],
  [
    'group=day&from=2026-01-01&to=2027-02-05',
    {to: {code: 'tooManyItems', limit: 400}},
  ],
])('GET /reports?%s is refused with %j', async (query, fields) => {
  expect(await owner.get(`/reports?${query}`)).toMatchObject({
    status: 422,
    body: {fields},
  });
});

test('a report may have 400 periods', async () => {
  const {periods} = await owner.read(
    '/reports?group=day&from=2026-01-01&to=2027-02-04',
  );
  expect(periods).toHaveLength(400);
});

test("a report holds none of another business's figures", async () => {
  const otherFirm = await createSampleFirm(await signUpOwner(send), TODAY);
  await otherFirm.createCompletedTrip();
  expect(
    await owner.read(`/reports?group=day&from=${TODAY}&to=${TODAY}`),
  ).toEqual({
    periods: [{start: TODAY, income: 0, expense: 0}],
    vehicles: [],
  });
});
