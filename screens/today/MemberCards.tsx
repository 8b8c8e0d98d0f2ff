import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { MemberIntake } from '../../domain/ledger/memberIntake';
import { useAddMember } from '../settings/useAddMember';
import { MemberCard } from './MemberCard';
import type { MemberPager } from './useMemberPager';

interface MemberCardsProps {
  intakes: MemberIntake[];
  isToday: boolean;
  pager: MemberPager;
}

export function MemberCards({ intakes, isToday, pager }: MemberCardsProps): ReactElement {
  const addMember = useAddMember();

  if (intakes.length === 0) {
    return (
      <Card isFlush>
        <ListRow
          title="Add a member"
          subtitle="See what they eat each day."
          leading={<IconTile icon={UserRoundPlus} tone="primary" />}
          hasChevron
          onPress={addMember}
        />
      </Card>
    );
  }
  return (
    <ScrollView
      ref={pager.scrollViewRef}
      {...pager.scrollViewProps}
      className="-mx-page -my-2.5 shrink-0 grow-0"
    >
      {intakes.map(intake => (
        <MemberCard
          key={intake.member.id}
          intake={intake}
          isToday={isToday}
          width={pager.cardWidth}
        />
      ))}
    </ScrollView>
  );
}
