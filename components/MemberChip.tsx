import type { ReactElement } from 'react';

import type { Member } from '../domain/entities/member';
import { getMemberLabel } from '../domain/labels';
import { ChoiceChip } from './ChoiceChip';
import { MemberAvatar } from './MemberAvatar';

interface MemberChipProps {
  /** Null stands for visitors. */
  member: Member | null;
  isSelected: boolean;
  isMultiple?: boolean;
  onPress: () => void;
}

export function MemberChip({ member, ...chipProps }: MemberChipProps): ReactElement {
  return (
    <ChoiceChip
      label={getMemberLabel(member)}
      leading={<MemberAvatar member={member} size="small" />}
      {...chipProps}
    />
  );
}
