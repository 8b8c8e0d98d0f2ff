import type { ReactElement } from 'react';

import { Typography } from './Typography';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

interface FieldErrorProps {
  message?: string | null;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useVoiceOverAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Typography role="alert" aria-live="polite" variant="secondary" color="danger">
      {message}
    </Typography>
  );
}
