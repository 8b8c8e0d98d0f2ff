import type { ReactElement } from 'react';

import { Typography } from './Typography';

interface FieldErrorProps {
  message?: string | null;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  if (!message) {
    return null;
  }
  return (
    <Typography role="alert" aria-live="polite" variant="secondary" color="danger">
      {message}
    </Typography>
  );
}
