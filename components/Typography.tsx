import { clsx } from 'clsx';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { Text, type TextProps } from 'react-native';

import { COMPACT_FONT_SCALE } from '../theme/typography';

const VARIANT_CLASSES = {
  display: 'font-serif-bold text-display',
  title: 'font-serif-bold text-title',
  figure: 'font-serif-bold text-figure',
  heading: 'font-serif-bold text-heading',
  itemTitle: 'font-serif-semibold text-item',
  body: 'font-sans-medium text-body',
  bodyStrong: 'font-sans-semibold text-body',
  bodyBold: 'font-sans-bold text-body',
  secondary: 'font-sans-medium text-secondary',
  secondaryStrong: 'font-sans-semibold text-secondary',
  secondaryBold: 'font-sans-bold text-secondary',
  caption: 'font-sans-medium text-caption',
  captionStrong: 'font-sans-semibold text-caption',
  captionBold: 'font-sans-bold text-caption',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  'foreground-muted': 'text-foreground-muted',
  background: 'text-background',
  primary: 'text-primary',
  'on-primary': 'text-on-primary',
  'on-avatar': 'text-on-avatar',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
};

/** Indic vowel signs reach above the Latin line heights, and iOS clips what does not fit. */
const INDIC_SCRIPTS = /[\u0900-\u0dff]/;

export type TextVariant = keyof typeof VARIANT_CLASSES;
export type TextColor = keyof typeof COLOR_CLASSES;

/** As in the system's own text styles, large type grows less, so that a word still fits a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.3,
  figure: 1.5,
  heading: 1.6,
  itemTitle: 1.8,
};

const IsCompactContext = createContext(false);

/** Caps the font scaling of all text in a pinned bar, which would otherwise cover the content. */
export function CompactText({ children }: { children: ReactNode }): ReactElement {
  return <IsCompactContext value>{children}</IsCompactContext>;
}

export interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  /** Layout and alignment only. `variant` and `color` set the rest. */
  className?: string;
}

export function Typography({
  variant = 'body',
  color = 'foreground',
  className,
  ...textProps
}: TypographyProps): ReactElement {
  const isCompact = useContext(IsCompactContext);
  const isIndic = typeof textProps.children === 'string' && INDIC_SCRIPTS.test(textProps.children);
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : MAX_FONT_SCALES[variant]}
      className={clsx(
        VARIANT_CLASSES[variant],
        COLOR_CLASSES[color],
        isIndic && 'leading-normal',
        className,
      )}
      {...textProps}
    />
  );
}
