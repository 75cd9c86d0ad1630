// Records the browser's microphone and converts it to the phone's format: a 16 kHz, mono, 16-bit WAV.
import {encodeWav} from './encodeWav';

const SAMPLE_RATE = 16_000;
const SAMPLING_INTERVAL_MS = 40;

const toInt16Samples = samples =>
  Int16Array.from(samples, sample => Math.max(-1, Math.min(sample, 1)) * 32767);

async function convertToWav(blob) {
  // decodeAudioData resamples to its context's rate.
  const context = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  const audio = await context.decodeAudioData(await blob.arrayBuffer());
  const bytes = encodeWav(toInt16Samples(audio.getChannelData(0)), SAMPLE_RATE);
  return new File([bytes], 'recording.wav', {type: 'audio/wav'});
}

/** Returns the function that stops monitoring. */
function monitorSamples(stream, onSamples) {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    onSamples(toInt16Samples(samples));
  }, SAMPLING_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    context.close();
  };
}

export const recorder = {
  async startRecording(onSamples) {
    // The phone records unprocessed audio too.
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: {echoCancellation: false, noiseSuppression: false},
    });
    const stopMonitoring = monitorSamples(stream, onSamples);
    const mediaRecorder = new MediaRecorder(stream);
    const recordedBlob = new Promise(resolve => {
      mediaRecorder.ondataavailable = event => resolve(event.data);
    });
    mediaRecorder.start();

    function stopRecording() {
      mediaRecorder.stop();
      stopMonitoring();
      stream.getTracks().forEach(track => track.stop());
      return recordedBlob;
    }

    return {
      cancel: stopRecording,
      finish: async () => convertToWav(await stopRecording()),
    };
  },
};
