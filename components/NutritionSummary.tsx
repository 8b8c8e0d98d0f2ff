import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { nutrientLabels } from '../domain/labels';
import { macroNames, type Nutrients } from '../domain/nutrition';
import { useFormats } from '../hooks/useFormats';
import { usePalette } from '../theme/colors';
import { Typography } from './Typography';

interface NutritionSummaryProps {
  nutrients: Nutrients;
  /** What the figures are for, such as "a katori · 1,043 in the pot". */
  caption?: string;
}

export const NutritionSummary = memo(function NutritionSummaryView({
  nutrients,
  caption,
}: NutritionSummaryProps): ReactElement {
  const palette = usePalette();
  const { formatInteger } = useFormats();

  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-2">
      <View className="grow basis-24">
        <Typography variant="title">
          {formatInteger(nutrients.kcal)}
          <Typography variant="secondary" color="foreground-muted">
            {' kcal'}
          </Typography>
        </Typography>
        {caption !== undefined && (
          <Typography variant="caption" color="foreground-muted">
            {caption}
          </Typography>
        )}
      </View>
      <View className="max-w-full flex-row flex-wrap gap-x-3">
        {macroNames.map(macro => (
          <View key={macro}>
            <Typography variant="bodyBold">{`${formatInteger(nutrients[macro])} g`}</Typography>
            <View className="flex-row items-center gap-1">
              <View className="size-2 rounded-full" style={{ backgroundColor: palette[macro] }} />
              <Typography variant="caption" color="foreground-muted">
                {nutrientLabels[macro]}
              </Typography>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
});
