// Holding records until the release, and sliding away cancels. A tap records hands-free until the next tap.
import {useRef, useState} from 'react';

const MAX_TAP_DURATION_MS = 400;
const CANCEL_DISTANCE = 80;

/** `mode` is idle, holding, cancelling or handsFree. `handlers` are the record button's props. */
const useRecordGesture = recorder => {
  const [recordingMode, setRecordingMode] = useState('holding');
  const touchStartRef = useRef(null);
  const mode = recorder.progress ? recordingMode : 'idle';
  const isHandsFree = mode === 'handsFree';

  function exceedsCancelDistance({pageX, pageY}) {
    const start = touchStartRef.current;
    return (
      Math.hypot(pageX - start.pageX, pageY - start.pageY) > CANCEL_DISTANCE
    );
  }

  function startRecording(nextMode) {
    setRecordingMode(nextMode);
    recorder.startRecording();
  }

  const toggleRecording = () =>
    mode === 'idle' ? startRecording('handsFree') : recorder.finishRecording();

  const handlers = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderTerminate: recorder.cancelRecording,

    onResponderGrant({nativeEvent: {pageX, pageY, timestamp}}) {
      touchStartRef.current = {pageX, pageY, timestamp};
      if (!isHandsFree) {
        startRecording('holding');
      }
    },

    onResponderMove({nativeEvent}) {
      if (!isHandsFree) {
        setRecordingMode(
          exceedsCancelDistance(nativeEvent) ? 'cancelling' : 'holding',
        );
      }
    },

    onResponderRelease({nativeEvent}) {
      const durationMs =
        nativeEvent.timestamp - touchStartRef.current.timestamp;
      if (isHandsFree) {
        recorder.finishRecording();
      } else if (exceedsCancelDistance(nativeEvent)) {
        recorder.cancelRecording();
      } else if (durationMs <= MAX_TAP_DURATION_MS) {
        setRecordingMode('handsFree');
      } else {
        recorder.finishRecording();
      }
    },

    // A screen reader's double tap is an action on Android and an accessibility tap on iOS.
    accessibilityActions: [{name: 'activate'}],
    onAccessibilityAction: toggleRecording,
    onAccessibilityTap: toggleRecording,
  };

  return {mode, handlers};
};

export default useRecordGesture;
