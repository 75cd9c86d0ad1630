import {useContext} from 'react';
import {FeedbackContext} from '~providers/contexts';

/**
 * showToast(message, {actionLabel, onAction}?)
 * showDialog({title, message, actions: [{label, value, kind}]}) resolves with the chosen value, or undefined.
 */
const useFeedback = () => useContext(FeedbackContext);

export default useFeedback;
