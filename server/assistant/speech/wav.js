// Reads and writes 16-bit PCM WAV files.
import {DomainError} from '@yolkasa/books/errors';

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const FORMAT_CHUNK_BYTES = 16;
const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const PCM_FORMAT = 1;
const MIN_SAMPLE_RATE = 8_000;
const MAX_SAMPLE_RATE = 48_000;
// Bounds the scan of a file that consists of empty chunks.
const MAX_CHUNK_COUNT = 32;

const readTag = (file, offset) => file.toString('latin1', offset, offset + 4);

/** A size past the end of the file is clamped, because streaming recorders write a placeholder there. */
function findChunk(file, tag) {
  let offset = RIFF_HEADER_BYTES;
  for (
    let index = 0;
    index < MAX_CHUNK_COUNT && offset + CHUNK_HEADER_BYTES <= file.length;
    index++
  ) {
    const size = file.readUInt32LE(offset + 4);
    const start = offset + CHUNK_HEADER_BYTES;
    if (readTag(file, offset) === tag) {
      return file.subarray(start, start + size);
    }
    offset = start + size + (size % 2);
  }
  throw new DomainError('invalidAudio');
}

function readFormat(chunk) {
  if (chunk.length < FORMAT_CHUNK_BYTES) {
    throw new DomainError('invalidAudio');
  }
  const channelCount = chunk.readUInt16LE(2);
  const sampleRate = chunk.readUInt32LE(4);
  const isSupported =
    chunk.readUInt16LE(0) === PCM_FORMAT &&
    chunk.readUInt16LE(14) === BYTES_PER_SAMPLE * 8 &&
    (channelCount === 1 || channelCount === 2) &&
    sampleRate >= MIN_SAMPLE_RATE &&
    sampleRate <= MAX_SAMPLE_RATE;
  if (!isSupported) {
    throw new DomainError('invalidAudio');
  }
  return {channelCount, sampleRate};
}

/** Returns {sampleRate, samples}, mixed down to mono, or throws `invalidAudio`. `file` is a Buffer. */
export function decodeWav(file) {
  if (readTag(file, 0) !== 'RIFF' || readTag(file, 8) !== 'WAVE') {
    throw new DomainError('invalidAudio');
  }
  const {channelCount, sampleRate} = readFormat(findChunk(file, 'fmt '));
  const data = findChunk(file, 'data');
  const frameBytes = channelCount * BYTES_PER_SAMPLE;
  const samples = new Int16Array(Math.floor(data.length / frameBytes));
  for (let index = 0; index < samples.length; index++) {
    const firstChannel = data.readInt16LE(index * frameBytes);
    const lastChannel = data.readInt16LE(
      (index + 1) * frameBytes - BYTES_PER_SAMPLE,
    );
    samples[index] = (firstChannel + lastChannel) / 2;
  }
  return {sampleRate, samples};
}

/** Returns a mono WAV in a Buffer. `samples` is an Int16Array. */
export function encodeWav({sampleRate, samples}) {
  const file = Buffer.alloc(HEADER_BYTES + samples.byteLength);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - CHUNK_HEADER_BYTES, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(FORMAT_CHUNK_BYTES, 16);
  file.writeUInt16LE(PCM_FORMAT, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(sampleRate, 24);
  file.writeUInt32LE(sampleRate * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(samples.byteLength, 40);
  samples.forEach((sample, index) =>
    file.writeInt16LE(sample, HEADER_BYTES + index * BYTES_PER_SAMPLE),
  );
  return file;
}
