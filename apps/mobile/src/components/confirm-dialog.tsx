import type { ReactElement } from 'react';

import { AppText } from './app-text';
import { Button } from './button';
import { Notice } from './notice';
import { Overlay } from './overlay';
import type { PressHandler } from './touchable';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  /** Names what is lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** While true, the dialog cannot be dismissed. */
  busy?: boolean;
  error?: string | null;
  onConfirm: PressHandler;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  busy = false,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  function handleClose(): void {
    if (!busy) onCancel();
  }

  return (
    <Overlay visible={visible} title={title} position="center" onClose={handleClose}>
      <AppText color="textMuted">{message}</AppText>
      {error ? <Notice kind="error" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        busy={busy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="tinted" disabled={busy} onPress={onCancel} />
    </Overlay>
  );
}
