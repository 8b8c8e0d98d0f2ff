import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'disabled' | 'style'> {
  /** What a screen reader announces in place of the children. */
  label: string;
  isDisabled?: boolean;
  className?: string;
  style?: ViewProps['style'];
  children?: ReactNode;
}

/** The base of every pressable control: labelled, at least 44 points, and dimmed while pressed. */
export function Touchable({
  label,
  isDisabled = false,
  role = 'button',
  className,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      className={clsx(
        'min-h-touch min-w-touch active:opacity-60',
        isDisabled && 'opacity-40',
        className,
      )}
      {...pressableProps}
    />
  );
}
