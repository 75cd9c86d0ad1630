// Sends the same random history to both backends, and compares their replies in full.
import {toRequest} from '@yolkasa/books/changes/requests';
import {RECORD_TYPES} from '@yolkasa/books/records/index';
import {createRandomBooks} from '../../support/randomBooks.js';
import {signUpOwner} from '../../support/testClient.js';
import {TODAY} from '../../support/testServer.js';

const READ_PATHS = [
  ...Object.keys(RECORD_TYPES).map(type => `/${type}?limit=5`),
  '/dashboard',
  '/cash-book?limit=5',
  `/reports?group=week&from=2027-01-01&to=${TODAY}`,
  '/history?limit=50',
];

const listQuestions = books => [
  'what was our income last month',
  'what were our expenses last month',
  'what was our net profit last month',
  'how much did we spend on fuel last month',
  'how much did we collect last month',
  'how much cash do we have',
  'what are our receivables',
  'what are our payables',
  'how much does Nobody Holding owe us',
  'which truck made the most money last month',
  `how much does ${books.list('customers')[0].title} owe us`,
];

/** Each backend generates its own user id and is signed up with its own e-mail address. */
const anonymizeReply = ({status, headers, body = null}, {uid, email}) => ({
  status,
  revision: Number(headers.revision),
  body: JSON.parse(
    JSON.stringify(body).replaceAll(uid, 'uid').replaceAll(email, 'email'),
  ),
});

export function defineParityTests({server, fake}) {
  let books;
  let owners;

  /** Returns the replies of the server and of the fake. */
  const sendToBoth = ({method, path, body}) =>
    Promise.all(
      owners.map(async owner =>
        anonymizeReply(
          await owner[method.toLowerCase()](path, body),
          owner.user,
        ),
      ),
    );

  async function expectSameReply(request) {
    const [serverReply, fakeReply] = await sendToBoth(request);
    expect(serverReply.status).toBeLessThan(300);
    expect(fakeReply).toEqual(serverReply);
  }

  beforeEach(async () => {
    const history = createRandomBooks({
      seed: 5,
      today: TODAY,
      changeCount: 150,
    });
    books = history.books;
    owners = [await signUpOwner(server.send), await signUpOwner(fake.send)];
    for (const {change} of history.steps) {
      await expectSameReply(toRequest(change));
    }
  });

  test('give the same lists, cursors, figures and history', async () => {
    for (const path of READ_PATHS) {
      await expectSameReply({method: 'GET', path});
    }
  });

  test('give the same assistant answers', async () => {
    for (const text of listQuestions(books)) {
      const [serverReply, fakeReply] = await sendToBoth({
        method: 'POST',
        path: '/assistant/turns',
        body: {text, language: 'en'},
      });
      expect(serverReply.body).toMatchObject({
        transcript: text,
        action: 'report',
      });
      expect(fakeReply.body.payload).toEqual(serverReply.body.payload);
    }
  });
}
