import {encodeWav} from '../../server/assistant/speech/wav.js';

/** Returns a WAV of a 440 Hz tone, which passes the server's silence check. */
export function createRecording({
  seconds = 1,
  amplitude = 8000,
  sampleRate = 16_000,
} = {}) {
  const samples = new Int16Array(Math.round(seconds * sampleRate));
  const {sin, PI} = Math;
  for (let index = 0; index < samples.length; index++) {
    samples[index] = amplitude * sin((2 * PI * 440 * index) / sampleRate);
  }
  return encodeWav({sampleRate, samples});
}

/** Posts `parts` as multipart, in their order. A Buffer becomes a file. */
export async function uploadTurn(client, parts) {
  const form = new FormData();
  for (const [name, value] of Object.entries(parts)) {
    form.set(
      name,
      Buffer.isBuffer(value) ? new Blob([value], {type: 'audio/wav'}) : value,
    );
  }
  const encoded = new Response(form);
  return client.post(
    '/assistant/turns',
    Buffer.from(await encoded.arrayBuffer()),
    {
      'content-type': encoded.headers.get('content-type'),
    },
  );
}
