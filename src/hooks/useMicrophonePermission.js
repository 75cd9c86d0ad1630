import {useEffect, useState} from 'react';
import useDevice from './useDevice';

/** Asks on mount: a prompt would interrupt the first press, and Android reports a refusal only to a request. */
const useMicrophonePermission = () => {
  const {microphone} = useDevice();
  const [isGranted, setIsGranted] = useState(null);

  useEffect(() => {
    microphone
      .requestPermission()
      .then(setIsGranted, () => setIsGranted(false));
    return microphone.subscribe(setIsGranted);
  }, [microphone]);

  return {
    isGranted: isGranted === true,
    isDenied: isGranted === false,
    openSettings: microphone.openSettings,
  };
};

export default useMicrophonePermission;
