import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { elevation } from '../theme/elevation';
import { useBottomInset } from '../theme/layout';
import { useToastClearance } from './ToastProvider';
import { CompactText } from './Typography';

interface FooterPanelProps {
  /** Drops the panel's surface, for a lone button on the page background. */
  isPlain?: boolean;
  children: ReactNode;
}

export function FooterPanel({ isPlain = false, children }: FooterPanelProps): ReactElement {
  const paddingBottom = useBottomInset();
  const [height, setHeight] = useState(0);
  useToastClearance(height);

  return (
    <View
      className={clsx(
        'gap-2.5 px-page',
        isPlain ? 'pt-2' : 'rounded-t-sheet border-t border-border bg-surface pt-4',
      )}
      style={[{ paddingBottom }, !isPlain && elevation.pinned]}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <CompactText>{children}</CompactText>
    </View>
  );
}
