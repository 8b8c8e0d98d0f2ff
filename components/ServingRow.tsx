import type { ReactElement } from 'react';

import { getDayKey, type DayKey } from '../domain/days';
import type { ServingWithDish } from '../domain/entities/serving';
import { findServingMember, getMemberLabel } from '../domain/labels';
import { useAllMembers } from '../hooks/ledger/useMembers';
import { useFormats } from '../hooks/useFormats';
import { KcalAmount } from './KcalAmount';
import { ListRow } from './ListRow';
import { MemberAvatar } from './MemberAvatar';

interface ServingRowProps {
  serving: ServingWithDish;
  /** `member` is for a list of one dish's servings, where the dish name would repeat. */
  titleField?: 'dish' | 'member';
  /** For a list that spans days: servings from any other day than this one show their date. */
  todayKey?: DayKey;
  onPress: () => void;
}

export function ServingRow({
  serving,
  titleField = 'dish',
  todayKey,
  onPress,
}: ServingRowProps): ReactElement {
  const formats = useFormats();
  const member = findServingMember(useAllMembers(), serving.memberId);
  const memberLabel = getMemberLabel(member);
  const isDishTitle = titleField === 'dish';
  const title = isDishTitle ? serving.dishName : memberLabel;
  const hasDate = todayKey !== undefined && getDayKey(serving.servedAt) !== todayKey;
  const details = [
    isDishTitle && memberLabel,
    // A standalone batch's piece is one person's portion, which says nothing about the food.
    serving.batchType === 'cooked'
      ? formats.formatPortions(serving.katoris, serving.portionUnit)
      : serving.katoris !== 1 && `${formats.formatDecimal(serving.katoris)} portions`,
    hasDate
      ? formats.formatDayAndTime(serving.servedAt, todayKey)
      : formats.formatTime(serving.servedAt),
  ].filter(Boolean);

  return (
    <ListRow
      title={title}
      subtitle={details.join(' · ')}
      leading={<MemberAvatar member={member} />}
      trailing={<KcalAmount kcal={serving.kcal} />}
      accessibilityLabel={[title, ...details, `${formats.formatInteger(serving.kcal)} kcal`].join(
        ', ',
      )}
      onPress={onPress}
    />
  );
}
