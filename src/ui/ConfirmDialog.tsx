import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Button, buttonInRow, ButtonRow } from './Button';
import { Dialog } from './Dialog';

interface Props {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  canConfirm?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive,
  canConfirm = true,
  onConfirm,
  onCancel,
  ...content
}: Props) {
  const { t } = useLingui();
  return (
    <Dialog
      {...content}
      onDismiss={onCancel}
      actions={
        <ButtonRow>
          <Button label={cancelLabel ?? t`Cancel`} onPress={onCancel} style={buttonInRow} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            disabled={!canConfirm}
            onPress={onConfirm}
            style={buttonInRow}
          />
        </ButtonRow>
      }
    />
  );
}
