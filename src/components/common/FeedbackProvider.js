import { useMemo, useState } from 'react';
import { getSaveErrorMessage } from '../../copy/errorText';
import { FeedbackContext } from '../../hooks/useFeedback';
import { ConfirmDialog } from './ConfirmDialog';
import { OverlayProvider } from './Overlay';
import { Toast } from './Toast';

/** Hosts the toasts, dialogs and sheets of `children`. */
export function FeedbackProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [dialog, setDialog] = useState(null);

  const feedback = useMemo(() => {
    const showToast = (message, action) =>
      setToast((previous) => ({ message, action, key: (previous?.key ?? 0) + 1 }));
    return {
      showToast,
      hideToast: () => setToast(null),
      hideDialog: () => setDialog(null),
      showSaveError: (error) => showToast(getSaveErrorMessage(error.code)),
      /** Takes ConfirmDialog props and resolves to whether the user confirmed. */
      requestConfirmation: (props) => new Promise((resolve) => setDialog({ props, resolve })),
    };
  }, []);

  function handleAnswer(isConfirmed) {
    setDialog(null);
    dialog.resolve(isConfirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      <OverlayProvider>
        {children}
        {toast && (
          <Toast
            key={toast.key}
            message={toast.message}
            action={toast.action}
            onDismiss={feedback.hideToast}
          />
        )}
        {dialog && <ConfirmDialog {...dialog.props} onAnswer={handleAnswer} />}
      </OverlayProvider>
    </FeedbackContext>
  );
}
