import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement, ReactNode } from 'react';

import { Card } from '../../components/Card';
import { EmptyMessage } from '../../components/EmptyMessage';
import { NutritionSummary } from '../../components/NutritionSummary';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Member } from '../../domain/entities/member';
import type { ServingWithDish } from '../../domain/entities/serving';
import { formatCount } from '../../domain/formats';
import { averageCompletedDays, sumIntakeByDay } from '../../domain/insights/intakeInsights';
import type { Period } from '../../domain/insights/periods';
import { nutrientLabels } from '../../domain/labels';
import { nutrientNames, sumNutrients, type NutrientName } from '../../domain/nutrition';
import { useTodayKey } from '../../hooks/device/useTodayKey';
import { IntakeChart } from './IntakeChart';

const NUTRIENT_OPTIONS = nutrientNames.map(value => ({ value, label: nutrientLabels[value] }));

interface IntakeCardProps {
  header: ReactNode;
  /** Undefined if every member has been removed. */
  member: Member | undefined;
  period: Period;
  servings: ServingWithDish[];
  nutrient: NutrientName;
  onChangeNutrient: (nutrient: NutrientName) => void;
}

export function IntakeCard({
  header,
  member,
  period,
  servings,
  nutrient,
  onChangeNutrient,
}: IntakeCardProps): ReactElement {
  const todayKey = useTodayKey();
  const days = sumIntakeByDay(servings, period);
  const average = averageCompletedDays(days, todayKey);

  return (
    <Card className="gap-3">
      {header}
      {member && servings.length > 0 ? (
        <>
          <NutritionSummary
            nutrients={average?.nutrients ?? sumNutrients(servings)}
            caption={
              average ? `daily average, ${formatCount(average.dayCount, 'day')}` : 'so far today'
            }
          />
          <IntakeChart member={member} days={days} nutrient={nutrient} unit={period.unit} />
          <SegmentedControl
            label="Nutrient"
            options={NUTRIENT_OPTIONS}
            value={nutrient}
            onChange={onChangeNutrient}
          />
        </>
      ) : (
        <EmptyMessage
          icon={ChartColumn}
          title={`No servings in this ${period.unit}`}
          message="Log a serving, and its day shows here as a bar."
        />
      )}
    </Card>
  );
}
