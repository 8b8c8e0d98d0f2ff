import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { DividedList } from '../../components/DividedList';
import { EmptyMessage } from '../../components/EmptyMessage';
import { FooterPanel } from '../../components/FooterPanel';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { Typography } from '../../components/Typography';
import { MAX_REMINDER_COUNT } from '../../domain/reminderSchedule';
import { useReminders } from '../../hooks/ledger/useReminders';
import type { StackRouteProps } from '../../navigation/routes';
import { PermissionBanner } from './PermissionBanner';
import { ReminderRow } from './ReminderRow';

export function RemindersScreen({ navigation }: StackRouteProps<'Reminders'>): ReactElement {
  const query = useReminders();
  const isAtLimit = (query.data?.length ?? 0) >= MAX_REMINDER_COUNT;

  return (
    <Screen
      header={<TitleBar title="Reminders" />}
      footer={
        <FooterPanel isPlain>
          {isAtLimit && (
            <Typography variant="secondary" color="foreground-muted" className="text-center">
              {`You can have up to ${MAX_REMINDER_COUNT} reminders.`}
            </Typography>
          )}
          <Button
            label="Add reminder"
            icon={Plus}
            isDisabled={isAtLimit}
            onPress={() => navigation.navigate('ReminderEditor')}
          />
        </FooterPanel>
      }
    >
      <QueryContent query={query}>
        {reminders =>
          reminders.length === 0 ? (
            <EmptyMessage
              icon={BellRing}
              title="A nudge at mealtimes"
              message="Pick a time and the days. Tap the reminder when it comes, and log the meal while you remember it."
            />
          ) : (
            <>
              <PermissionBanner />
              <DividedList>
                {reminders.map(reminder => (
                  <ReminderRow key={reminder.id} reminder={reminder} />
                ))}
              </DividedList>
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
