/* global atob */
import AudioRecord from 'react-native-audio-record';

const AUDIO_FORMAT = {sampleRate: 16_000, channels: 1, bitsPerSample: 16};
const STOP_TIMEOUT_MS = 3000;

// The library cannot delete files, so two are reused. One holds the last finished recording, which may await a retry.
const FILE_NAMES = ['recording-a.wav', 'recording-b.wav'];
let finishedCount = 0;

function decodeSamples(base64) {
  const bytes = Uint8Array.from(atob(base64), character =>
    character.charCodeAt(0),
  );
  return new Int16Array(bytes.buffer);
}

// On Android, stop() never settles after the recording thread has failed.
const stopWithTimeout = () =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(new Error(`AudioRecord.stop exceeded ${STOP_TIMEOUT_MS} ms.`)),
      STOP_TIMEOUT_MS,
    );
    AudioRecord.stop()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

export const recorder = {
  /** Needs the microphone permission. `onSamples` receives an Int16Array; `finish` resolves with a FormData file. */
  async startRecording(onSamples) {
    const fileName = FILE_NAMES[finishedCount % FILE_NAMES.length];
    AudioRecord.init({...AUDIO_FORMAT, wavFile: fileName});
    // Replaces the previous recording's listener.
    AudioRecord.on('data', base64 => onSamples(decodeSamples(base64)));
    AudioRecord.start();

    return {
      cancel: stopWithTimeout,
      async finish() {
        const path = await stopWithTimeout();
        finishedCount += 1;
        return {uri: `file://${path}`, name: fileName, type: 'audio/wav'};
      },
    };
  },
};
