import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceChip } from '../../components/ChoiceChip';
import { MemberAvatar } from '../../components/MemberAvatar';
import { Section } from '../../components/Section';
import { getMemberLabel } from '../../domain/labels';
import { useActiveMembers } from '../../hooks/useMembers';

interface MemberChoicesProps {
  /** Null stands for visitors. */
  memberIds: (string | null)[];
  onChange: (memberIds: (string | null)[]) => void;
}

export function MemberChoices({ memberIds, onChange }: MemberChoicesProps): ReactElement {
  const members = useActiveMembers();
  const missingIds = members.map(member => member.id).filter(id => !memberIds.includes(id));
  const chooseEveryone = {
    label: 'Everyone',
    onPress: () => onChange([...memberIds, ...missingIds]),
  };

  return (
    <Section
      title="Who had it?"
      action={members.length > 1 && missingIds.length > 0 ? chooseEveryone : undefined}
    >
      <View className="flex-row flex-wrap gap-x-2">
        {[...members, null].map(member => {
          const memberId = member?.id ?? null;
          const isSelected = memberIds.includes(memberId);
          return (
            <ChoiceChip
              key={String(memberId)}
              label={getMemberLabel(member)}
              leading={<MemberAvatar member={member} size="small" />}
              isMultiple
              isSelected={isSelected}
              onPress={() =>
                onChange(
                  isSelected ? memberIds.filter(id => id !== memberId) : [...memberIds, memberId],
                )
              }
            />
          );
        })}
      </View>
    </Section>
  );
}
