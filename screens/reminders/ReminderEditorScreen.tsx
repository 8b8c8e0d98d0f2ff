import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { FooterPanel } from '../../components/FooterPanel';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { UnsavedChangesSheet } from '../../components/UnsavedChangesSheet';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import { reminderSchema } from '../../domain/entities/reminder';
import {
  useCreateReminder,
  useDeleteReminder,
  useReminders,
  useUpdateReminder,
} from '../../hooks/ledger/useReminders';
import { useSingleSave } from '../../hooks/ledger/useSingleSave';
import type { StackRouteProps } from '../../navigation/routes';
import { ReminderTimeField } from './ReminderTimeField';
import { WeekdayField } from './WeekdayField';
import { WEEKDAYS } from './weekdays';

const formSchema = reminderSchema.pick({ label: true, time: true, weekdays: true });

const NEW_REMINDER = {
  label: 'Log lunch',
  time: '13:00',
  weekdays: WEEKDAYS.map(({ weekday }) => weekday),
};

const DELETE_QUESTION = {
  title: 'Delete this reminder?',
  message: 'It won’t ring again. To pause it instead, switch it off in the list.',
  confirmLabel: 'Delete',
};

export function ReminderEditorScreen({ route }: StackRouteProps<'ReminderEditor'>): ReactElement {
  const reminderId = route.params?.reminderId;
  const reminder = useReminders().data?.find(({ id }) => id === reminderId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: formSchema.parse(reminder ?? NEW_REMINDER),
  });
  const guard = useUnsavedChangesGuard(formState.isDirty);
  const creation = useCreateReminder();
  const update = useUpdateReminder();
  const deletion = useDeleteReminder();
  const createReminder = useSingleSave(creation, guard.closeScreen);
  const updateReminder = useSingleSave(update, guard.closeScreen);

  const saveReminder = handleSubmit(fields =>
    reminderId ? updateReminder({ reminderId, fields }) : createReminder(fields),
  );

  return (
    <Screen
      header={<TitleBar title={reminderId ? 'Edit reminder' : 'New reminder'} exit="close" />}
      footer={
        <FooterPanel isPlain>
          <Button
            label="Save reminder"
            isPending={creation.isPending || update.isPending}
            onPress={saveReminder}
          />
        </FooterPanel>
      }
    >
      <Controller
        control={control}
        name="time"
        render={({ field }) => <ReminderTimeField value={field.value} onChange={field.onChange} />}
      />
      <FormTextField control={control} name="label" label="Label" returnKeyType="done" />
      <Controller
        control={control}
        name="weekdays"
        render={({ field, fieldState }) => (
          <WeekdayField
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {reminderId && (
        <DeleteButton
          label="Delete reminder"
          question={DELETE_QUESTION}
          rowId={reminderId}
          deletion={deletion}
          onDeleted={guard.closeScreen}
        />
      )}
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}
