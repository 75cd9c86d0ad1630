import {DomainError} from '@yolkasa/books/errors';
import fc from 'fast-check';
import {prepareRecording} from './recording.js';
import {decodeWav, encodeWav} from './wav.js';

const SAMPLE_RATE = 8000;
const DATA_CHUNK_OFFSET = 36;

const getSquareWaveSample = index => (index % 20 < 10 ? 3000 : -3000);

const createWav = (seconds = 0.5, getSample = getSquareWaveSample) =>
  encodeWav({
    sampleRate: SAMPLE_RATE,
    samples: new Int16Array(seconds * SAMPLE_RATE).map((_, index) =>
      getSample(index),
    ),
  });

function createWavWithField(offset, value, byteLength = 2) {
  const file = createWav();
  file.writeUIntLE(value, offset, byteLength);
  return file;
}

/** Returns the code of the DomainError, or null. Any other error fails the test. */
function getErrorCode(file) {
  try {
    prepareRecording(file);
    return null;
  } catch (error) {
    if (error instanceof DomainError) {
      return error.code;
    }
    throw error;
  }
}

test('appends half a second of silence', () => {
  const expected = createWav(1, index =>
    index < SAMPLE_RATE / 2 ? getSquareWaveSample(index) : 0,
  );
  expect(prepareRecording(createWav()).equals(expected)).toBe(true);
});

test('mixes stereo down to mono', () => {
  const {samples} = decodeWav(createWavWithField(22, 2));
  expect([...samples.subarray(4, 6)]).toEqual([3000, -3000]);
});

test('skips an odd-sized chunk before the data', () => {
  const file = createWav();
  const chunk = Buffer.from('FLLR\x03\0\0\0abc\0', 'latin1');
  const withChunk = Buffer.concat([
    file.subarray(0, DATA_CHUNK_OFFSET),
    chunk,
    file.subarray(DATA_CHUNK_OFFSET),
  ]);
  expect(prepareRecording(withChunk).equals(prepareRecording(file))).toBe(true);
});

test.each([
  [
    'a placeholder data size',
    () => createWavWithField(40, 0xffffffff, 4),
    null,
  ],
  ['60 seconds', () => createWav(60), null],
  ['60.5 seconds', () => createWav(60.5), 'recordingTooLong'],
  ['no samples', () => createWav(0), 'noSpeech'],
  ['faint noise', () => createWav(1, index => (index % 7) * 10), 'noSpeech'],
  ['a constant offset', () => createWav(1, () => 5000), 'noSpeech'],
  [
    'a single click',
    () => createWav(1, index => (index === 100 ? 30_000 : 0)),
    'noSpeech',
  ],
  ['an empty file', () => Buffer.alloc(0), 'invalidAudio'],
  ['another container', () => Buffer.from('OggS'.repeat(20)), 'invalidAudio'],
  ['a truncated header', () => createWav().subarray(0, 30), 'invalidAudio'],
  ['float samples', () => createWavWithField(20, 3), 'invalidAudio'],
  ['no channels', () => createWavWithField(22, 0), 'invalidAudio'],
  ['a sample rate of 0', () => createWavWithField(24, 0, 4), 'invalidAudio'],
  ['8-bit samples', () => createWavWithField(34, 8), 'invalidAudio'],
])('validates %s', (_, createFile, expectedCode) => {
  expect(getErrorCode(createFile())).toBe(expectedCode);
});

test('accepts or cleanly rejects a corrupted file', () => {
  const original = createWav(0.25);
  const editsArbitrary = fc.array(fc.tuple(fc.nat(47), fc.nat(255)), {
    maxLength: 4,
  });
  const property = fc.property(
    editsArbitrary,
    fc.oneof(fc.nat(60), fc.nat(original.length)),
    (edits, length) => {
      const file = Buffer.from(original);
      edits.forEach(([offset, byte]) => file.writeUInt8(byte, offset));
      expect([null, 'invalidAudio', 'noSpeech']).toContain(
        getErrorCode(file.subarray(0, length)),
      );
    },
  );
  fc.assert(property, {seed: 7, numRuns: 500});
});
