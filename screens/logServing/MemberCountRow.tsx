import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { MemberAvatar } from '../../components/MemberAvatar';
import { PortionStepper } from '../../components/PortionStepper';
import { Typography } from '../../components/Typography';
import type { Batch } from '../../domain/entities/batch';
import type { Member } from '../../domain/entities/member';
import { getMemberLabel } from '../../domain/labels';
import { isPortionCount } from '../../domain/meals/mealDraft';
import { getPortionNutrients } from '../../domain/nutrition';
import { useFormats } from '../../hooks/useFormats';
import { describeInvalidCount } from '../../services/messages/writeErrors';
import { useIsLargeText } from '../../theme/typography';

const MAX_INLINE_NAME_LENGTH = 20;

interface MemberCountRowProps {
  /** Null for visitors. */
  member: Member | null;
  batch: Batch;
  count: number | null;
  onChange: (count: number | null) => void;
}

export function MemberCountRow({
  member,
  batch,
  count,
  onChange,
}: MemberCountRowProps): ReactElement {
  const formats = useFormats();
  const label = getMemberLabel(member);
  const isStacked = useIsLargeText() || label.length > MAX_INLINE_NAME_LENGTH;
  const kcalText = isPortionCount(count)
    ? `${formats.formatInteger(getPortionNutrients(batch, count).kcal)} kcal`
    : 'None';

  return (
    <View className="py-1">
      <View className="flex-row flex-wrap items-center justify-end gap-x-3">
        <MemberAvatar member={member} />
        {/* A stacked name takes the whole line, so the stepper wraps below it. */}
        <View accessible className={isStacked ? 'grow basis-2/3' : 'flex-1'}>
          <Typography variant="bodyStrong">{label}</Typography>
          <Typography variant="caption" color="foreground-muted">
            {kcalText}
          </Typography>
        </View>
        <PortionStepper
          label={label}
          unit={batch.portionUnit}
          value={count}
          min={0}
          onChange={onChange}
        />
      </View>
      {count !== 0 && !isPortionCount(count) && (
        <FieldError message={describeInvalidCount(count, formats)} />
      )}
    </View>
  );
}
