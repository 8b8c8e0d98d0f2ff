import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FooterPanel } from '../../components/FooterPanel';
import { MedicalNotice } from '../../components/MedicalNotice';
import { MemberAvatar } from '../../components/MemberAvatar';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { Typography } from '../../components/Typography';
import { UnsavedChangesSheet } from '../../components/UnsavedChangesSheet';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import { useAllMembers, useCreateMember, useUpdateMember } from '../../hooks/ledger/useMembers';
import { useSettings } from '../../hooks/ledger/useSettings';
import { useSingleSave } from '../../hooks/ledger/useSingleSave';
import type { StackRouteProps } from '../../navigation/routes';
import { MemberFormFields } from './MemberFormFields';
import { RemoveMemberButton } from './RemoveMemberButton';
import { useMemberForm } from './useMemberForm';

export function MemberEditorScreen({ route }: StackRouteProps<'MemberEditor'>): ReactElement {
  const member = useAllMembers().find(({ id }) => id === route.params?.memberId);
  const form = useMemberForm(useSettings().locale, member);
  const guard = useUnsavedChangesGuard(form.formState.isDirty);
  const creation = useCreateMember();
  const update = useUpdateMember();
  const createMember = useSingleSave(creation, guard.closeScreen);
  const updateMember = useSingleSave(update, guard.closeScreen);

  const saveMember = form.handleSubmit(fields =>
    member ? updateMember({ memberId: member.id, fields }) : createMember(fields),
  );

  return (
    <Screen
      header={<TitleBar title={member ? 'Edit member' : 'New member'} exit="close" />}
      footer={
        <FooterPanel>
          <Button
            label="Save member"
            isPending={creation.isPending || update.isPending}
            onPress={saveMember}
          />
          <MedicalNotice />
        </FooterPanel>
      }
    >
      {member && (
        <View className="items-center">
          <MemberAvatar member={member} size="large" />
        </View>
      )}
      <MemberFormFields form={form} onSubmit={saveMember} />
      {member && (
        <>
          <Typography variant="caption" color="foreground-muted" className="text-center">
            New targets count from today. Earlier days keep theirs.
          </Typography>
          <RemoveMemberButton member={member} onRemoved={guard.closeScreen} />
        </>
      )}
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}
