import Check from 'lucide-react-native/icons/check';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';

import { DividedList } from '../../components/DividedList';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { MEMBER_LIMITS } from '../../domain/entitlement';

const BENEFITS = [
  {
    icon: UsersRound,
    title: `Up to ${MEMBER_LIMITS.plus} members`,
    subtitle: `The free plan has ${MEMBER_LIMITS.free}`,
  },
  { icon: CloudCheck, title: 'Cloud backup', subtitle: 'Get your ledger back on a new phone' },
  { icon: RefreshCw, title: 'Sync between phones', subtitle: 'See what is left on every phone' },
];

export function BenefitList({ isActive }: { isActive: boolean }): ReactElement {
  return (
    <DividedList>
      {BENEFITS.map(({ icon, title, subtitle }) => (
        <ListRow
          key={title}
          title={title}
          titleVariant="bodyBold"
          subtitle={subtitle}
          leading={<IconTile icon={icon} tone="primary" size="regular" />}
          accessory={isActive && <Icon glyph={Check} color="success" />}
        />
      ))}
    </DividedList>
  );
}
