import {useRef, useState} from 'react';
import useFeedback from './useFeedback';
import useFormat from './useFormat';

/** A button's call to the server. A double tap runs it once; a toast confirms it, and a dialog explains a failure. */
const useOnlineAction = ({action, successMessage, failureTitle}) => {
  const format = useFormat();
  const {showToast, showDialog} = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction() {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
      showToast(successMessage);
    } catch (error) {
      showDialog({title: failureTitle, message: format.error(error)});
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return {runAction, isRunning};
};

export default useOnlineAction;
