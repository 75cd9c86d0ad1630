import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';
import useDevice from './useDevice';
import useStableCallback from './useStableCallback';

// One second under the API's limit, which leaves time for the recorder to stop.
const MAX_DURATION_MS = 59_000;
const PROGRESS_INTERVAL_MS = 100;
const MAX_SAMPLE_VALUE = 32_768;
const INITIAL_PROGRESS = {durationMs: 0, levels: Array(20).fill(0)};

const getPeakLevel = samples =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0) /
  MAX_SAMPLE_VALUE;

/**
 * Calls `onRecorded({audio, durationMs})` with each finished recording. While recording, `progress` is
 * {durationMs, levels}, with the latest input levels from 0 to 1; otherwise it is null.
 */
const useRecorder = onRecorded => {
  const {recorder} = useDevice();
  const [progress, setProgress] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  // Stays set until the device has stopped, so that two recordings never overlap.
  const sessionRef = useRef(null);

  /** `stop(recording, durationMs)` ends the device's recording. */
  async function endSession(stop) {
    const session = sessionRef.current;
    if (!session || session.isEnding) {
      return;
    }
    session.isEnding = true;
    clearInterval(session.timer);
    setProgress(null);
    try {
      await stop(await session.recording, Date.now() - session.startedAt);
    } catch {
      setHasFailed(true);
    }
    sessionRef.current = null;
  }

  const cancelRecording = useStableCallback(() => {
    endSession(recording => recording.cancel());
  });

  const finishRecording = useStableCallback(() => {
    endSession(async (recording, durationMs) =>
      onRecorded({audio: await recording.finish(), durationMs}),
    );
  });

  function startRecording() {
    if (sessionRef.current) {
      return;
    }
    const startedAt = Date.now();
    let {levels} = INITIAL_PROGRESS;
    let peakLevel = 0;

    function updateProgress() {
      const durationMs = Date.now() - startedAt;
      levels = [...levels.slice(1), peakLevel];
      peakLevel = 0;
      setProgress({durationMs, levels});
      if (durationMs >= MAX_DURATION_MS) {
        finishRecording();
      }
    }

    const recording = recorder.startRecording(samples => {
      peakLevel = Math.max(peakLevel, getPeakLevel(samples));
    });
    recording.catch(cancelRecording);
    const timer = setInterval(updateProgress, PROGRESS_INTERVAL_MS);
    sessionRef.current = {recording, startedAt, timer};
    setHasFailed(false);
    setProgress(INITIAL_PROGRESS);
  }

  // The microphone never stays open behind another screen or app.
  useFocusEffect(useCallback(() => cancelRecording, [cancelRecording]));
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'background' && cancelRecording(),
    );
    return () => subscription.remove();
  }, [cancelRecording]);

  return {
    progress,
    hasFailed,
    startRecording,
    finishRecording,
    cancelRecording,
  };
};

export default useRecorder;
