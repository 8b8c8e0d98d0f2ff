import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Nutrients } from '../domain/nutrition';
import { useFormats } from '../hooks/useFormats';
import { Button } from './Button';
import { FooterPanel } from './FooterPanel';
import { MedicalNotice } from './MedicalNotice';
import { NutritionSummary } from './NutritionSummary';
import { Typography } from './Typography';
import { useIsSpaceLimited } from './useIsSpaceLimited';

interface NutritionFooterProps {
  nutrients: Nutrients;
  caption: string;
  action: ComponentProps<typeof Button>;
  /** Notices. Here they are always in view, and never move a field from under the finger. */
  children?: ReactNode;
}

/** A form's live totals and main action. With little room, it shows only the kcal. */
export function NutritionFooter({
  nutrients,
  caption,
  action,
  children,
}: NutritionFooterProps): ReactElement {
  const { formatInteger } = useFormats();
  const isCompact = useIsSpaceLimited();
  return (
    <FooterPanel>
      {children}
      {!isCompact && <NutritionSummary nutrients={nutrients} caption={caption} />}
      <View className="flex-row items-center gap-3">
        {isCompact && (
          <View accessible className="flex-1">
            <Typography variant="heading">{`${formatInteger(nutrients.kcal)} kcal`}</Typography>
            <Typography variant="caption" color="foreground-muted">
              {caption}
            </Typography>
          </View>
        )}
        <Button {...action} className="flex-1" />
      </View>
      <MedicalNotice />
    </FooterPanel>
  );
}
