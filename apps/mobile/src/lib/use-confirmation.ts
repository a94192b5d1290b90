import { useState } from 'react';

import { useAction } from './use-action';

interface Confirmation {
  openDialog: () => void;
  /** Spread these on a `ConfirmDialog`. */
  dialogProps: {
    visible: boolean;
    busy: boolean;
    error: string | null;
    onConfirm: () => Promise<void>;
    onCancel: () => void;
  };
}

/** The dialog closes when `performAction` succeeds, and shows the failure when it rejects. */
export function useConfirmation(performAction: () => Promise<void>): Confirmation {
  const [isVisible, setIsVisible] = useState(false);

  function closeDialog(): void {
    setIsVisible(false);
  }

  const { runAction, isRunning, errorMessage, setErrorMessage } = useAction(async () => {
    await performAction();
    closeDialog();
  });

  return {
    openDialog: () => {
      setErrorMessage(null);
      setIsVisible(true);
    },
    dialogProps: {
      visible: isVisible,
      busy: isRunning,
      error: errorMessage,
      onConfirm: runAction,
      onCancel: closeDialog,
    },
  };
}
