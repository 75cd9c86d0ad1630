import {DomainError} from '@yolkasa/books/errors';
import {createRecording, uploadTurn} from '../support/sampleRecordings.js';
import {createSampleFirm} from '../support/sampleRecords.js';
import {signUpOwner} from '../support/testClient.js';
import {setUpTestServer, TODAY} from '../support/testServer.js';

const TRANSCRIPT = "Yarın İzmir'den Bursa'ya 24 ton, tonu 900'den.";
const MAX_RECORDING_BYTES = 4 * 1024 * 1024;

const audio = createRecording();
const transcribe = jest.fn();
const logLines = [];
const testServer = setUpTestServer({
  transcriber: {transcribe},
  logger: {level: 'info', stream: {write: line => logLines.push(line)}},
});
let owner;

beforeAll(async () => {
  owner = await signUpOwner(testServer.send);
  const firm = await createSampleFirm(owner, TODAY);
  await firm.createTrip({origin: 'İscehisar'});
});
beforeEach(() => {
  transcribe.mockReset().mockResolvedValue(` ${TRANSCRIPT}\n`);
});

const uploadAudio = (file = audio) =>
  uploadTurn(owner, {audio: file, language: 'tr'});

test.each([
  ['first', {audio, language: 'tr', today: '2027-03-01'}],
  ['last', {today: '2027-03-01', language: 'tr', audio}],
])(
  "parses a recording sent as the %s part, on the speaker's day",
  async (_, parts) => {
    expect(await uploadTurn(owner, parts)).toMatchObject({
      status: 201,
      body: {
        transcript: TRANSCRIPT,
        payload: {date: '2027-03-02', freightPrice: 2_160_000},
      },
    });
  },
);

test("prompts the speech server with the business's names and locations", async () => {
  await uploadAudio();
  expect(transcribe.mock.calls[0][0].prompt).toContain(
    'Akın Lojistik, İscehisar, Hasan Kaya, 35 ABC 123',
  );
});

test('accepts a file of exactly 4 MB', async () => {
  expect(
    (await uploadAudio(Buffer.concat([audio], MAX_RECORDING_BYTES))).status,
  ).toBe(201);
});

test.each([
  [
    'a file over 4 MB',
    () => Buffer.concat([audio], MAX_RECORDING_BYTES + 1),
    413,
    'recordingTooLong',
  ],
  [
    '61 seconds',
    () => createRecording({seconds: 61, sampleRate: 8000}),
    413,
    'recordingTooLong',
  ],
  ['silence', () => createRecording({amplitude: 0}), 422, 'noSpeech'],
  [
    'a file that is not a WAV',
    () => Buffer.from('not audio'),
    400,
    'invalidAudio',
  ],
])(
  'rejects %s without calling the speech server',
  async (_, createFile, status, code) => {
    expect(await uploadAudio(createFile())).toMatchObject({
      status,
      body: {code},
    });
    expect(transcribe).not.toHaveBeenCalled();
  },
);

test('requires a language', async () => {
  expect((await uploadTurn(owner, {audio})).body.fields).toEqual({
    language: {code: 'required'},
  });
});

test.each([
  ['no boundary', 'multipart/form-data', 'audio'],
  [
    'a truncated file',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="audio"; filename="a.wav"\r\n\r\nRIFF',
  ],
])(
  'answers a multipart body with %s with 400',
  async (_, contentType, body) => {
    expect(
      (
        await owner.post('/assistant/turns', body, {
          'content-type': contentType,
        })
      ).status,
    ).toBe(400);
  },
);

test.each([
  '',
  ' ... ',
  'Altyazı M.K.',
  'İzlediğiniz için teşekkürler.',
  'Thank you.',
  'Thanks for watching!',
  '[BLANK_AUDIO]',
])('treats the transcript "%s" as silence', async transcript => {
  transcribe.mockResolvedValue(transcript);
  expect((await uploadAudio()).body.code).toBe('noSpeech');
});

test('keeps a command that ends in a silence phrase', async () => {
  transcribe.mockResolvedValue('Kasada ne var? Teşekkürler.');
  expect((await uploadAudio()).body.payload.metric).toBe('cash');
});

test('removes characters that the database cannot store', async () => {
  transcribe.mockResolvedValue('Kasada\0ne\ud800var?');
  expect((await uploadAudio()).body.transcript).toBe('Kasada ne var?');
});

test('answers 503 when the speech server fails', async () => {
  transcribe.mockRejectedValue(new DomainError('speechUnavailable'));
  expect((await uploadAudio()).status).toBe(503);
});

test('holds no database connection while the speech server works', async () => {
  let usedConnectionCount;
  transcribe.mockImplementation(async () => {
    usedConnectionCount = testServer.db.client.pool.numUsed();
    return TRANSCRIPT;
  });
  await uploadAudio();
  expect(usedConnectionCount).toBe(0);
});

test('does not log the transcript', async () => {
  await uploadAudio();
  const log = logLines.join('');
  expect(log).toContain('/v1/assistant/turns');
  expect(log).not.toContain('Bursa');
});
