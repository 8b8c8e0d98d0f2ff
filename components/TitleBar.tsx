import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE } from '../theme/typography';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

const EXIT_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

interface TitleBarProps {
  title?: string;
  exit?: keyof typeof EXIT_BUTTONS;
  /** Replaces going back in the stack. */
  onExit?: () => void;
  trailing?: ReactNode;
}

/** The top bar of a stack screen. A tab uses `TabTitle`. */
export function TitleBar({ title, exit = 'back', onExit, trailing }: TitleBarProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 px-page py-2">
      <IconButton {...EXIT_BUTTONS[exit]} onPress={onExit ?? navigation.goBack} />
      <View className="flex-1">
        {title !== undefined && (
          <Typography
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="text-center"
            numberOfLines={2}
          >
            {title}
          </Typography>
        )}
      </View>
      <View className="min-w-touch items-end">{trailing}</View>
    </View>
  );
}
