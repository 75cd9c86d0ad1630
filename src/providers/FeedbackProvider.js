// Hosts the app's one dialog and one toast.
import {useMemo, useState} from 'react';
import Dialog from '~components/Dialog';
import Toast from '~components/Toast';
import {FeedbackContext} from './contexts';

const FeedbackProvider = ({children}) => {
  const [dialog, setDialog] = useState(null);
  const [toast, setToast] = useState(null);

  const feedback = useMemo(
    () => ({
      showToast: (message, options) => setToast({message, ...options}),
      hideToast: () => setToast(null),
      showDialog: options =>
        new Promise(resolve => setDialog({...options, resolve})),
    }),
    [],
  );

  const closeDialog = value => {
    dialog.resolve(value);
    // Deferred, so that a following dialog reuses the modal: iOS cannot present one while dismissing another.
    setTimeout(() =>
      setDialog(current => (current === dialog ? null : current)),
    );
  };

  return (
    <FeedbackContext value={feedback}>
      {children}
      {toast && <Toast toast={toast} onHide={feedback.hideToast} />}
      {dialog && <Dialog {...dialog} onClose={closeDialog} />}
    </FeedbackContext>
  );
};

export default FeedbackProvider;
