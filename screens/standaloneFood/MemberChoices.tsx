import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MemberChip } from '../../components/MemberChip';
import { Section } from '../../components/Section';
import { useActiveMembers } from '../../hooks/ledger/useMembers';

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
            <MemberChip
              key={String(memberId)}
              member={member}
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
