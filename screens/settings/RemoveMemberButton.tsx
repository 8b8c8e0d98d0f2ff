import type { ReactElement } from 'react';

import { DeleteButton } from '../../components/DeleteButton';
import type { Member } from '../../domain/entities/member';
import { useDeleteMember } from '../../hooks/ledger/useMembers';

interface RemoveMemberButtonProps {
  member: Member;
  onRemoved: () => void;
}

export function RemoveMemberButton({ member, onRemoved }: RemoveMemberButtonProps): ReactElement {
  return (
    <DeleteButton
      label="Remove member"
      question={{
        title: `Remove ${member.name}?`,
        message:
          'Their card leaves Today and you can no longer serve them. Their past servings stay in the ledger, marked “removed member”.',
        confirmLabel: 'Remove',
      }}
      rowId={member.id}
      deletion={useDeleteMember()}
      onDeleted={onRemoved}
    />
  );
}
