import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { MacroSplitBar } from '../../components/MacroSplitBar';
import { NutritionSummary } from '../../components/NutritionSummary';
import { Typography } from '../../components/Typography';
import type { Batch } from '../../domain/entities/batch';
import { getBatchNutrients, getPortionNutrients, macroNames } from '../../domain/nutrition';
import { useFormats } from '../../hooks/useFormats';

export function BatchNutritionCard({ batch }: { batch: Batch }): ReactElement {
  const { formatInteger } = useFormats();
  const totals = getBatchNutrients(batch);
  return (
    <Card className="gap-2.5">
      <NutritionSummary nutrients={getPortionNutrients(batch)} caption={`a ${batch.portionUnit}`} />
      <MacroSplitBar nutrients={totals} />
      <View accessible>
        <Typography variant="captionBold">{`Whole pot: ${formatInteger(totals.kcal)} kcal`}</Typography>
        <Typography variant="caption" color="foreground-muted">
          {macroNames.map(macro => `${formatInteger(totals[macro])} g ${macro}`).join(' · ')}
        </Typography>
      </View>
    </Card>
  );
}
