import type { ReactElement } from 'react';
import { View } from 'react-native';

import { macroNames, type Nutrients } from '../domain/nutrition';
import { usePalette } from '../theme/colors';

const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 };

/** Each macro's share of the energy. Decorative: `NutritionSummary` gives the figures. */
export function MacroSplitBar({ nutrients }: { nutrients: Nutrients }): ReactElement {
  const palette = usePalette();
  const presentMacros = macroNames.filter(macro => nutrients[macro] > 0);

  return (
    <View className="h-2 flex-row gap-1">
      {presentMacros.length === 0 && <View className="flex-1 rounded-full bg-surface-muted" />}
      {presentMacros.map(macro => (
        <View
          key={macro}
          className="rounded-full"
          style={{
            flexGrow: nutrients[macro] * KCAL_PER_GRAM[macro],
            backgroundColor: palette[macro],
          }}
        />
      ))}
    </View>
  );
}
