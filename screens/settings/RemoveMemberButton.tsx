import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { LinkButton } from '../../components/LinkButton';
import type { Member } from '../../domain/entities/member';
import { useFormats } from '../../hooks/useFormats';
import { useDeleteMember } from '../../hooks/useMembers';
import { describeWriteError } from '../../services/errorMessages';

interface RemoveMemberButtonProps {
  member: Member;
  onRemoved: () => void;
}

export function RemoveMemberButton({ member, onRemoved }: RemoveMemberButtonProps): ReactElement {
  const formats = useFormats();
  const [isAsking, setIsAsking] = useState(false);
  const { mutate: deleteMember, isPending, error } = useDeleteMember();

  function finishRemoval(): void {
    setIsAsking(false);
    onRemoved();
  }

  return (
    <>
      <LinkButton
        label="Remove member"
        icon={Trash}
        color="danger"
        onPress={() => setIsAsking(true)}
      />
      <ConfirmationSheet
        isOpen={isAsking}
        title={`Remove ${member.name}?`}
        message="Their card leaves Today and you can no longer serve them. Their past servings stay in the ledger, marked “removed member”."
        confirmLabel="Remove"
        isDestructive
        isPending={isPending}
        error={error && describeWriteError(error, formats)}
        onConfirm={() => deleteMember(member.id, { onSuccess: finishRemoval })}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
