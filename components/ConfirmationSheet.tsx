import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { FieldError } from './FieldError';
import { Sheet } from './Sheet';
import { Typography } from './Typography';

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  /** Names what the confirmation will change or remove. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmationSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isPending,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      footer={dismissSheet => (
        <>
          <FieldError message={error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isPending={isPending}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={dismissSheet} />
        </>
      )}
    >
      <Typography color="foreground-muted">{message}</Typography>
      {children}
    </Sheet>
  );
}
