import type { TextColor } from './Typography';

/** Tinted surfaces, each with the colour of the text and icons on it. */
export const TONES = {
  neutral: { surfaceClass: 'bg-surface-muted', color: 'foreground' },
  primary: { surfaceClass: 'bg-primary-muted', color: 'primary' },
  solid: { surfaceClass: 'bg-primary', color: 'on-primary' },
  success: { surfaceClass: 'bg-success-muted', color: 'success' },
  warning: { surfaceClass: 'bg-warning-muted', color: 'warning' },
  danger: { surfaceClass: 'bg-danger-muted', color: 'danger' },
} satisfies Record<string, { surfaceClass: string; color: TextColor }>;

export type Tone = keyof typeof TONES;
