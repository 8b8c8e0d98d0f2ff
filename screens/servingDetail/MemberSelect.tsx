import type { ReactElement } from 'react';

import { MemberAvatar } from '../../components/MemberAvatar';
import { SelectField } from '../../components/SelectField';
import { findServingMember, getMemberLabel } from '../../domain/labels';
import { toMemberId, VISITORS_KEY } from '../../domain/meals/mealDraft';
import { useActiveMembers, useAllMembers } from '../../hooks/ledger/useMembers';

interface MemberSelectProps {
  value: string | null;
  /** Stays among the options even if that member has been removed. */
  savedMemberId: string | null;
  onChange: (memberId: string | null) => void;
}

export function MemberSelect({ value, savedMemberId, onChange }: MemberSelectProps): ReactElement {
  const allMembers = useAllMembers();
  const memberIds = new Set([...useActiveMembers().map(member => member.id), savedMemberId, null]);
  const options = [...memberIds].map(memberId => {
    const member = findServingMember(allMembers, memberId);
    return {
      value: memberId ?? VISITORS_KEY,
      label: getMemberLabel(member),
      leading: <MemberAvatar member={member} size="medium" />,
    };
  });

  return (
    <SelectField
      label="Who had it"
      options={options}
      value={value ?? VISITORS_KEY}
      onChange={memberKey => onChange(toMemberId(memberKey))}
    />
  );
}
