const HEADER_LENGTH = 44;
const FORMAT_CHUNK_LENGTH = 16;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = 2;

/** Returns the bytes of a mono PCM WAV file. `samples` is an Int16Array. */
export function encodeWav(samples, sampleRate) {
  const bytes = new Uint8Array(HEADER_LENGTH + samples.byteLength);
  const view = new DataView(bytes.buffer);
  const writeText = (offset, text) =>
    bytes.set(new TextEncoder().encode(text), offset);

  writeText(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, FORMAT_CHUNK_LENGTH, true);
  view.setUint16(20, PCM_FORMAT, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeText(36, 'data');
  view.setUint32(40, samples.byteLength, true);
  samples.forEach((sample, index) =>
    view.setInt16(HEADER_LENGTH + index * BYTES_PER_SAMPLE, sample, true),
  );
  return bytes;
}
