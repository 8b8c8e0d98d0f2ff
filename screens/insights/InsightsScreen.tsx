import { useState, type ReactElement } from 'react';

import { HorizontalScroller } from '../../components/HorizontalScroller';
import { MedicalNotice } from '../../components/MedicalNotice';
import { MemberChip } from '../../components/MemberChip';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabTitle } from '../../components/TabTitle';
import { getPeriod, type PeriodUnit } from '../../domain/insights/periods';
import type { NutrientName } from '../../domain/nutrition';
import { useTodayKey } from '../../hooks/device/useTodayKey';
import { useActiveMembers } from '../../hooks/ledger/useMembers';
import { usePeriodRows } from '../../hooks/ledger/usePeriodRows';
import { DishSourcesSection } from './DishSourcesSection';
import { IntakeCard } from './IntakeCard';
import { KitchenSummarySection } from './KitchenSummarySection';
import { PeriodStepper } from './PeriodStepper';

const UNIT_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

export function InsightsScreen(): ReactElement {
  const members = useActiveMembers();
  const todayKey = useTodayKey();
  const [memberId, setMemberId] = useState<string>();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [offset, setOffset] = useState(0);
  const [nutrient, setNutrient] = useState<NutrientName>('kcal');
  const member = members.find(({ id }) => id === memberId) ?? members[0];
  const period = getPeriod(unit, todayKey, offset);
  const query = usePeriodRows(period);

  function changeUnit(newUnit: PeriodUnit): void {
    setUnit(newUnit);
    setOffset(0);
  }

  const unitControl = (
    <SegmentedControl label="Period" options={UNIT_OPTIONS} value={unit} onChange={changeUnit} />
  );

  return (
    <Screen hasTabBar header={<TabTitle title="Insights" trailing={unitControl} />}>
      {members.length > 1 && (
        <HorizontalScroller>
          {members.map(option => (
            <MemberChip
              key={option.id}
              member={option}
              isSelected={option === member}
              onPress={() => setMemberId(option.id)}
            />
          ))}
        </HorizontalScroller>
      )}
      <QueryContent query={query}>
        {rows => {
          const servings = rows.servings.filter(serving => serving.memberId === member?.id);
          return (
            <>
              <IntakeCard
                header={<PeriodStepper period={period} offset={offset} onChange={setOffset} />}
                member={member}
                period={rows.period}
                servings={servings}
                nutrient={nutrient}
                onChangeNutrient={setNutrient}
              />
              <KitchenSummarySection batches={rows.batches} unit={unit} isCurrent={offset === 0} />
              {member && (
                <DishSourcesSection member={member} servings={servings} nutrient={nutrient} />
              )}
            </>
          );
        }}
      </QueryContent>
      <MedicalNotice />
    </Screen>
  );
}
