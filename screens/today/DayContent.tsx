import type { ReactElement } from 'react';

import { MedicalNotice } from '../../components/MedicalNotice';
import type { DayOverview } from '../../db/overviews';
import type { DayKey } from '../../domain/days';
import { BatchSection } from './BatchSection';
import { MainActions } from './MainActions';
import { NothingCooked } from './NothingCooked';
import { ServingSection } from './ServingSection';
import { TemplateChips } from './TemplateChips';

interface DayContentProps {
  overview: DayOverview;
  todayKey: DayKey;
  /** The member whose card is in view. */
  memberId?: string;
}

export function DayContent({ overview, todayKey, memberId }: DayContentProps): ReactElement {
  const { dayKey, cookedBatches, olderOpenBatches, servings } = overview;
  const isToday = dayKey === todayKey;
  const batches = [...cookedBatches, ...olderOpenBatches];
  const hasEntries = batches.length > 0 || servings.length > 0;

  return (
    <>
      {cookedBatches.length === 0 && <NothingCooked isToday={isToday} isCompact={hasEntries} />}
      <MainActions dayKey={dayKey} memberId={memberId} />
      {!hasEntries && <TemplateChips dayKey={dayKey} />}
      <BatchSection batches={batches} dayKey={dayKey} todayKey={todayKey} memberId={memberId} />
      {hasEntries && <ServingSection servings={servings} isToday={isToday} />}
      <MedicalNotice />
    </>
  );
}
