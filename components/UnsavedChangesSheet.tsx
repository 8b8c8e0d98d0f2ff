import type { ReactElement } from 'react';

import { ConfirmationSheet } from './ConfirmationSheet';
import type { UnsavedChangesGuard } from './useUnsavedChangesGuard';

interface UnsavedChangesSheetProps {
  guard: UnsavedChangesGuard;
  message?: string;
  /** Runs before the screen closes, for example to delete a stored draft. */
  onDiscard?: () => void;
}

export function UnsavedChangesSheet({
  guard,
  message = 'What you entered here hasn’t been saved.',
  onDiscard,
}: UnsavedChangesSheetProps): ReactElement {
  return (
    <ConfirmationSheet
      isOpen={guard.isAsking}
      title="Discard your changes?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => {
        onDiscard?.();
        guard.confirmExit();
      }}
      onClose={guard.cancelExit}
    />
  );
}
