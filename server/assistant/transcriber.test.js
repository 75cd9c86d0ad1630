// Runs against a mock on loopback that imitates whisper.cpp's responses.
import {once} from 'node:events';
import {createServer} from 'node:http';
import {createTranscriber} from './transcriber.js';

const REQUEST = {
  audio: Buffer.from('RIFF'),
  language: 'tr',
  prompt: 'Işık Mermer.',
};
const UNAVAILABLE = {code: 'speechUnavailable'};

let server;

/** Returns the transcriber's settings and the requests that the mock has received. */
async function startMockServer(sendResponse) {
  const requests = [];
  server = createServer((request, response) => {
    const chunks = [];
    request.on('data', chunk => chunks.push(chunk));
    request.on('end', () => {
      requests.push(
        new Response(Buffer.concat(chunks), {headers: request.headers}),
      );
      sendResponse(response);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    requests,
    settings: {
      SPEECH_URL: `http://127.0.0.1:${server.address().port}/inference`,
    },
  };
}

const sendTranscript = response =>
  response.end('{"text":" Kasada ne var?\\n"}');

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('returns the transcript', async () => {
  const {settings} = await startMockServer(sendTranscript);
  expect(await createTranscriber(settings).transcribe(REQUEST)).toBe(
    ' Kasada ne var?\n',
  );
});

test('sends every field, since a server may keep those of an earlier request', async () => {
  const {settings, requests} = await startMockServer(sendTranscript);
  await createTranscriber({...settings, SPEECH_MODEL: 'small'}).transcribe(
    REQUEST,
  );
  const {file, ...fields} = Object.fromEntries(await requests[0].formData());
  expect(await file.text()).toBe('RIFF');
  expect(fields).toEqual({
    model: 'small',
    language: 'tr',
    prompt: 'Işık Mermer.',
    response_format: 'json',
    temperature: '0',
    no_timestamps: 'true',
  });
});

test('sends SPEECH_KEY as a bearer token', async () => {
  const {settings, requests} = await startMockServer(sendTranscript);
  await createTranscriber({...settings, SPEECH_KEY: 'test-key'}).transcribe(
    REQUEST,
  );
  expect(requests[0].headers.get('authorization')).toBe('Bearer test-key');
});

test.each([
  [
    '200 with an error object',
    response => response.end('{"error":"failed to read WAV file"}'),
  ],
  [
    '400 in plain text',
    response => response.writeHead(400).end('Invalid request'),
  ],
  [
    '500 with a text field',
    response => response.writeHead(500).end('{"text":"Internal error"}'),
  ],
  ['a text that is not a string', response => response.end('{"text":42}')],
  ['a closed connection', response => response.destroy()],
])('treats %s as a failure', async (_, sendResponse) => {
  const {settings} = await startMockServer(sendResponse);
  await expect(
    createTranscriber(settings).transcribe(REQUEST),
  ).rejects.toMatchObject(UNAVAILABLE);
});

test.each([
  ['before the headers', () => {}],
  ['in the middle of the body', response => response.write('{"text":')],
])('times out when the server stalls %s', async (_, sendResponse) => {
  const {settings} = await startMockServer(sendResponse);
  await expect(
    createTranscriber(settings, {timeoutMs: 300}).transcribe(REQUEST),
  ).rejects.toMatchObject(UNAVAILABLE);
});
