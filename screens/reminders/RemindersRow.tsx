import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useNotificationPermission } from '../../hooks/device/useNotificationPermission';
import { useReminders } from '../../hooks/ledger/useReminders';

/** The row in Settings. */
export function RemindersRow(): ReactElement {
  const navigation = useNavigation();
  const isPermitted = useNotificationPermission() === 'granted';
  const enabledCount = useReminders().data?.filter(reminder => reminder.enabled).length ?? 0;
  return (
    <ListRow
      title="Reminders"
      value={isPermitted && enabledCount > 0 ? `${enabledCount} on` : 'Off'}
      leading={<IconTile icon={Bell} />}
      hasChevron
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
