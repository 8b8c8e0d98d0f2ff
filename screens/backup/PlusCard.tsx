import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { canHaveBackup, MEMBER_LIMITS } from '../../domain/entitlement';
import { usePlusStatus } from '../../hooks/account/usePlus';
import { useBackupDescription } from './useBackupDescription';

const OFFER = {
  icon: Sparkles,
  tone: 'solid',
  summary: `Backup, sync and up to ${MEMBER_LIMITS.plus} members`,
} as const;

const PENDING_PURCHASE = { icon: Hourglass, tone: 'solid', summary: 'Purchase pending' } as const;

export function PlusCard(): ReactElement {
  const navigation = useNavigation();
  const status = usePlusStatus();
  const backup = useBackupDescription();
  const contentByStatus = {
    none: OFFER,
    pending: PENDING_PURCHASE,
    active: backup,
    expired: backup,
  };
  const { icon, tone, summary } = contentByStatus[status];

  return (
    <Card isTinted isFlush className="py-1.5">
      <ListRow
        title="Degchi Plus"
        titleVariant="itemTitle"
        subtitle={summary}
        leading={<IconTile icon={icon} tone={tone} size="regular" />}
        hasChevron
        onPress={() => navigation.navigate(canHaveBackup(status) ? 'Backup' : 'Upgrade')}
      />
    </Card>
  );
}
