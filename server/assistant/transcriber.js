// The client of a self-hosted transcription server.
import {DomainError} from '@yolkasa/books/errors';

const DEFAULT_TIMEOUT_MS = 45_000;

export const createTranscriber = (
  {SPEECH_URL, SPEECH_MODEL = 'whisper-1', SPEECH_KEY},
  {timeoutMs = DEFAULT_TIMEOUT_MS} = {},
) => ({
  /** `audio` is a WAV in a Buffer. Returns the transcript. */
  async transcribe({audio, language, prompt}) {
    const body = new FormData();
    body.set('file', new Blob([audio], {type: 'audio/wav'}), 'speech.wav');
    const fields = {
      model: SPEECH_MODEL,
      language,
      prompt,
      response_format: 'json',
      temperature: 0,
      no_timestamps: true,
    };
    Object.entries(fields).forEach(([name, value]) => body.set(name, value));
    const headers = SPEECH_KEY ? {Authorization: `Bearer ${SPEECH_KEY}`} : {};
    const result = await fetch(SPEECH_URL, {
      method: 'POST',
      body,
      headers,
      signal: AbortSignal.timeout(timeoutMs),
    })
      .then(response => (response.ok ? response.json() : null))
      .catch(() => null);
    if (typeof result?.text !== 'string') {
      throw new DomainError('speechUnavailable');
    }
    return result.text;
  },
});
