import { clsx } from 'clsx';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { LinkButton } from '../../components/LinkButton';

interface SetupHeaderProps {
  stepIndex: number;
  stepCount: number;
  /** Omitted where there is no earlier step or screen. */
  onBack?: () => void;
  onSkip: () => void;
}

export function SetupHeader({
  stepIndex,
  stepCount,
  onBack,
  onSkip,
}: SetupHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between px-page py-2">
      <View className="min-h-touch min-w-touch">
        {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
      </View>
      <View
        accessible
        role="img"
        aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
        className="flex-row gap-1.5"
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'h-1.5 w-9 rounded-full',
              index <= stepIndex ? 'bg-primary' : 'bg-border',
            )}
          />
        ))}
      </View>
      <LinkButton label="Skip" onPress={onSkip} />
    </View>
  );
}
