import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { DividedList } from '../../components/DividedList';
import { FooterPanel } from '../../components/FooterPanel';
import { MedicalNotice } from '../../components/MedicalNotice';
import { PageIntro } from '../../components/PageIntro';
import { Screen } from '../../components/Screen';
import type { MemberFields } from '../../domain/entities/member';
import { getRegionLocale } from '../../domain/entities/settings';
import { useAccount } from '../../hooks/account/useAccount';
import { useSettings } from '../../hooks/ledger/useSettings';
import { useCompleteSetup } from '../../hooks/ledger/useSettingsMutations';
import { useSingleSave } from '../../hooks/ledger/useSingleSave';
import type { StackRouteProps } from '../../navigation/routes';
import { isValidKatoriMl, KatoriSizePicker } from '../settings/KatoriSizePicker';
import { MemberFormFields } from '../settings/MemberFormFields';
import { RegionRow } from '../settings/RegionRow';
import { useMemberForm } from '../settings/useMemberForm';
import { RegionPreview } from './RegionPreview';
import { SetupHeader } from './SetupHeader';

const STEPS = ['region', 'katori', 'member'] as const;

export function SetupScreen({ navigation }: StackRouteProps<'Setup'>): ReactElement {
  const settings = useSettings();
  const [stepIndex, setStepIndex] = useState(0);
  const [region, setRegion] = useState(settings.region);
  const [katoriMl, setKatoriMl] = useState<number | null>(settings.katoriMl);
  const memberForm = useMemberForm(getRegionLocale(region));
  const completion = useCompleteSetup();
  const completeSetup = useSingleSave(completion);
  const step = STEPS[stepIndex];
  const leaveSetup = useAccount() ? undefined : navigation.goBack;

  // Going back returns to the previous step before it leaves the screen.
  usePreventRemove(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  /** Saving the first member makes the root navigator replace this screen with Today. */
  function saveSetup(member?: MemberFields): void {
    const validKatoriMl = isValidKatoriMl(katoriMl) ? katoriMl : undefined;
    completeSetup({ settings: { region, katoriMl: validKatoriMl }, member });
  }
  const submitMember = memberForm.handleSubmit(member => saveSetup(member));

  return (
    <Screen
      header={
        <SetupHeader
          stepIndex={stepIndex}
          stepCount={STEPS.length}
          onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : leaveSetup}
          onSkip={saveSetup}
        />
      }
      footer={
        <FooterPanel isPlain>
          {step === 'member' ? (
            <>
              <MedicalNotice />
              <Button
                label="Start cooking"
                isPending={completion.isPending}
                onPress={submitMember}
              />
            </>
          ) : (
            <Button
              label="Continue"
              isDisabled={step === 'katori' && !isValidKatoriMl(katoriMl)}
              onPress={() => setStepIndex(stepIndex + 1)}
            />
          )}
        </FooterPanel>
      }
    >
      {step === 'region' && (
        <>
          <PageIntro title="Where do you cook?">
            This sets the size of a cup, and how dates and numbers are written.
          </PageIntro>
          <RegionPreview region={region} />
          <DividedList>
            <RegionRow region={region} onChange={setRegion} />
          </DividedList>
        </>
      )}
      {step === 'katori' && (
        <>
          <PageIntro title="How big is your katori?">
            Fill it with water and pour it into a measuring cup. You can change this later.
          </PageIntro>
          <KatoriSizePicker value={katoriMl} onChange={setKatoriMl} />
        </>
      )}
      {step === 'member' && (
        <>
          <PageIntro title="Who’s eating?">
            Start with one person. You can add others in Settings.
          </PageIntro>
          <MemberFormFields form={memberForm} onSubmit={submitMember} />
        </>
      )}
    </Screen>
  );
}
