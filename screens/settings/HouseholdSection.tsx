import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DividedList } from '../../components/DividedList';
import { ListRow } from '../../components/ListRow';
import { MemberAvatar } from '../../components/MemberAvatar';
import { Section } from '../../components/Section';
import type { Targets } from '../../domain/entities/member';
import type { Formats } from '../../domain/formats';
import { nutrientNames } from '../../domain/nutrition';
import { targetFieldByNutrient } from '../../domain/targets';
import { useActiveMembers } from '../../hooks/ledger/useMembers';
import { useFormats } from '../../hooks/useFormats';
import { useAddMember } from './useAddMember';

const SUMMARY_TARGET_COUNT = 2;

function summarizeTargets(targets: Targets, { formatInteger }: Formats): string {
  const descriptions = nutrientNames.flatMap(nutrient => {
    const target = targets[targetFieldByNutrient[nutrient]];
    const unit = nutrient === 'kcal' ? 'kcal' : `g ${nutrient}`;
    return target > 0 ? [`${formatInteger(target)} ${unit}`] : [];
  });
  return descriptions.slice(0, SUMMARY_TARGET_COUNT).join(' · ') || 'No targets';
}

export function HouseholdSection(): ReactElement {
  const navigation = useNavigation();
  const formats = useFormats();
  const members = useActiveMembers();
  const addMember = useAddMember();

  return (
    <Section title="Household" action={{ label: 'Add member', onPress: addMember }}>
      <DividedList>
        {members.length === 0 && (
          <ListRow title="No one here yet" subtitle="Add a member to see what they eat each day." />
        )}
        {members.map(member => (
          <ListRow
            key={member.id}
            title={member.name}
            subtitle={summarizeTargets(member, formats)}
            leading={<MemberAvatar member={member} />}
            hasChevron
            onPress={() => navigation.navigate('MemberEditor', { memberId: member.id })}
          />
        ))}
      </DividedList>
    </Section>
  );
}
