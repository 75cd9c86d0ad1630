import {setUpFirm} from '../../contract/firm.js';
import {readBusinessRows} from '../../support/businessRows.js';
import {startLongPoll} from '../../support/longPoll.js';
import {
  PASSWORD,
  signInUser,
  signUpOwner,
  signUpStaff,
} from '../../support/testClient.js';
import {setUpTestServer} from '../../support/testServer.js';
import {createResources} from '../routes/sampleRequests.js';

const CONFIRMATION = {password: PASSWORD};

const testServer = setUpTestServer();
const firm = setUpFirm(testServer);

async function listTables(predicate) {
  const rowsByTable = await readBusinessRows(testServer.db, firm.business.id);
  return Object.keys(rowsByTable).filter(table =>
    predicate(rowsByTable[table]),
  );
}

describe('deleting the business', () => {
  test('removes its rows from every table', async () => {
    await createResources(testServer, firm);
    expect(await listTables(rows => rows.length === 0)).toEqual([]);

    expect((await firm.delete('/business', CONFIRMATION)).status).toBe(204);
    expect(await listTables(rows => rows.length > 0)).toEqual([]);
  });

  test('leaves another business as it was', async () => {
    const otherOwner = await signUpOwner(testServer.send);
    await firm.delete('/business', CONFIRMATION);

    expect((await otherOwner.read('/me')).business).toEqual(
      otherOwner.business,
    );
  });

  test("ends every member's session, in a waiting long poll too", async () => {
    const poll = await startLongPoll(await signUpStaff(testServer, firm));
    await firm.delete('/business', CONFIRMATION);

    expect(await poll.readResponse()).toMatchObject({status: 401});
    expect((await firm.get('/me')).status).toBe(401);
  });

  test('needs the right password', async () => {
    expect((await firm.delete('/business', {password: 'wrong'})).status).toBe(
      422,
    );
    expect((await firm.read('/me')).business.id).toBe(firm.business.id);
  });
});

describe('deleting the account', () => {
  test('an owner deletes the business first', async () => {
    expect(await firm.delete('/me', CONFIRMATION)).toMatchObject({
      status: 409,
      body: {code: 'ownsBusiness'},
    });

    await firm.delete('/business', CONFIRMATION);
    const client = await signInUser(testServer.send, firm.user.email);
    expect((await client.delete('/me', CONFIRMATION)).status).toBe(204);
  });

  test("removes the user's own rows", async () => {
    const {db} = testServer;
    const staff = await signUpStaff(testServer, firm);
    const {uid: userId, email} = staff.user;
    await staff.create('/assistant/turns', {text: 'kasa', language: 'tr'});
    await staff.create('/auth/reset-request', {email});
    await staff.delete('/me', CONFIRMATION);

    const remainingRows = await Promise.all([
      db('users').where({email}),
      db('resetCodes').where({email}),
      db('sessions').where({userId}),
      db('members').where({userId}),
      db('assistantTurns').where({userId}),
    ]);
    expect(remainingRows.flat()).toEqual([]);
  });

  test("keeps a staff member's records, without their address", async () => {
    const staff = await signUpStaff(testServer, firm);
    const {id} = await staff.create('/suppliers', {title: 'Usta Oto'});
    await staff.delete('/me', CONFIRMATION);

    expect((await firm.get(`/suppliers/${id}`)).status).toBe(200);
    expect((await firm.read(`/suppliers/${id}/history`)).items).toMatchObject([
      {user: {email: null}},
    ]);
  });
});
