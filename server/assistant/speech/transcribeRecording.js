import {DomainError} from '@yolkasa/books/errors';
import {MAX_NOTE_LENGTH} from '@yolkasa/books/limits';
import {foldText} from '@yolkasa/books/text';
import {buildPrompt} from './prompt.js';
import {prepareRecording} from './recording.js';

// Whisper was trained on subtitles, and writes their closing lines when it hears only noise.
const SILENCE_PHRASES =
  /altyazi( m k)?|(izlediginiz|dinlediginiz) icin|tesekkur(ler| ederi[mz])|abone olmayi unutmayin|(thank you|thanks)( (very|so) much)?( for watching)?|subtitles by .*|\b(you|bye|muzik|music)\b/g;

// Such as "[BLANK_AUDIO]" and "(engine running)".
const SOUND_ANNOTATIONS = /\[[^[\]]*\]|\([^()\d]*\)/g;

function containsSpeech(transcript) {
  const words = foldText(transcript).replace(/[^a-z0-9]+/g, ' ');
  return words.replace(SILENCE_PHRASES, '').trim() !== '';
}

/** Returns the transcript of the WAV `audio`. `transcriber` is undefined when SPEECH_URL is not set. */
export async function transcribeRecording(
  transcriber,
  {audio, language, vocabulary},
) {
  const recording = prepareRecording(audio);
  if (!transcriber) {
    throw new DomainError('speechUnavailable');
  }
  const text = await transcriber.transcribe({
    audio: recording,
    language,
    prompt: buildPrompt(vocabulary, language),
  });
  // PostgreSQL can store neither NUL nor an unpaired surrogate.
  const transcript = text
    .replace(SOUND_ANNOTATIONS, ' ')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
  if (transcript.length > MAX_NOTE_LENGTH) {
    throw new DomainError('recordingTooLong');
  }
  if (!containsSpeech(transcript)) {
    throw new DomainError('noSpeech');
  }
  return transcript;
}
