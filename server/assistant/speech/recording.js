// Validates an uploaded recording and prepares it for the speech server.
import {DomainError} from '@yolkasa/books/errors';
import {decodeWav, encodeWav} from './wav.js';

export const MAX_RECORDING_BYTES = 4 * 1024 * 1024;
const MAX_RECORDING_SECONDS = 60;

const FRAMES_PER_SECOND = 50;
// About −50 dBFS: below quiet speech and above a microphone's own noise.
const MIN_SPEECH_LEVEL = 100;
// 100 ms, which is longer than the click of a finger on the screen.
const MIN_AUDIBLE_FRAMES = 5;
// Whisper drops the last word of a recording that ends abruptly.
const TRAILING_SILENCE_SECONDS = 0.5;

/** Returns the standard deviation, so that a constant offset counts as silence. */
function measureLevel(frame) {
  let sum = 0;
  let sumOfSquares = 0;
  for (const sample of frame) {
    sum += sample;
    sumOfSquares += sample * sample;
  }
  return Math.sqrt(sumOfSquares / frame.length - (sum / frame.length) ** 2);
}

function isAudible({sampleRate, samples}) {
  const frameLength = Math.round(sampleRate / FRAMES_PER_SECOND);
  let audibleCount = 0;
  for (
    let start = 0;
    start < samples.length && audibleCount < MIN_AUDIBLE_FRAMES;
    start += frameLength
  ) {
    if (
      measureLevel(samples.subarray(start, start + frameLength)) >=
      MIN_SPEECH_LEVEL
    ) {
      audibleCount += 1;
    }
  }
  return audibleCount === MIN_AUDIBLE_FRAMES;
}

/** Returns a mono WAV that ends in silence, or throws `invalidAudio`, `recordingTooLong` or `noSpeech`. */
export function prepareRecording(file) {
  const {sampleRate, samples} = decodeWav(file);
  if (samples.length > MAX_RECORDING_SECONDS * sampleRate) {
    throw new DomainError('recordingTooLong');
  }
  if (!isAudible({sampleRate, samples})) {
    throw new DomainError('noSpeech');
  }
  const padded = new Int16Array(
    samples.length + Math.round(TRAILING_SILENCE_SECONDS * sampleRate),
  );
  padded.set(samples);
  return encodeWav({sampleRate, samples: padded});
}
