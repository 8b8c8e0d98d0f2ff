import { memo, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { PortionStepper } from '../../components/PortionStepper';
import { Section } from '../../components/Section';
import { SelectField } from '../../components/SelectField';
import { TextField } from '../../components/TextField';
import type { InputHandle } from '../../components/ThemedInput';
import { Typography } from '../../components/Typography';
import { useColumnClass } from '../../components/useColumnClass';
import { getDraftYield, toggleYieldMode, type YieldFields } from '../../domain/draft/draftYield';
import type { PortionUnit } from '../../domain/entities/batch';
import { getPortionStep } from '../../domain/meals/usualPortions';
import { getUnitMl } from '../../domain/units';
import { useFormats } from '../../hooks/useFormats';
import type { DraftFieldProps } from './useBatchDraft';

const UNIT_OPTIONS: { value: PortionUnit; label: string }[] = [
  { value: 'katori', label: 'Katoris' },
  { value: 'piece', label: 'Pieces' },
  { value: 'cup', label: 'Cups' },
];
const VOLUME_UNIT_OPTIONS = UNIT_OPTIONS.filter(({ value }) => value !== 'piece');

interface YieldSectionProps extends DraftFieldProps<keyof YieldFields> {
  inputRef: Ref<InputHandle>;
  error?: string;
  /** A missing yield is an error only after a press of Save. */
  isSubmitted: boolean;
}

export const YieldSection = memo(function YieldSectionView({
  setDraft,
  context,
  inputRef,
  error,
  isSubmitted,
  ...draft
}: YieldSectionProps): ReactElement {
  const updateDraft = (changes: Partial<YieldFields>): void =>
    setDraft(current => ({ ...current, ...changes }));
  const { portionUnit } = draft;
  const { formatPortions } = useFormats();
  const columnClass = useColumnClass('basis-32');
  const isVolume = draft.yieldMode === 'volume';
  const yieldKatori = getDraftYield(draft, context);

  function describeYield(portionCount: number): string | null {
    const portions = formatPortions(portionCount, portionUnit);
    if (isVolume && portionUnit !== 'piece') {
      return `Makes ${portions} of ${getUnitMl(portionUnit, context.measures)} ml`;
    }
    return portionCount === draft.yieldCount ? null : `Rounded to ${portions}`;
  }
  const yieldText = yieldKatori === null ? null : describeYield(yieldKatori);

  return (
    <Section
      title="How much did it make?"
      action={{
        label: isVolume ? 'Count instead' : 'Enter in ml',
        onPress: () => setDraft(current => toggleYieldMode(current, context)),
      }}
    >
      <Card isFlush className="gap-2 py-3">
        <View className="flex-row flex-wrap items-center gap-3">
          {isVolume ? (
            <TextField
              ref={inputRef}
              label="Cooked volume"
              isLabelHidden
              suffix="ml"
              inputMode="decimal"
              returnKeyType="done"
              autoFocus={draft.volumeText === ''}
              value={draft.volumeText}
              onChangeText={volumeText => updateDraft({ volumeText })}
              className="grow basis-28"
            />
          ) : (
            <PortionStepper
              inputRef={inputRef}
              label="Amount made"
              placeholder="0"
              value={draft.yieldCount}
              onChange={yieldCount => updateDraft({ yieldCount })}
              unit={portionUnit}
              min={getPortionStep(portionUnit)}
            />
          )}
          <SelectField
            label="Served in"
            isLabelHidden
            options={isVolume ? VOLUME_UNIT_OPTIONS : UNIT_OPTIONS}
            value={portionUnit}
            onChange={unit => updateDraft({ portionUnit: unit })}
            className={columnClass}
          />
        </View>
        {yieldText !== null && (
          <Typography aria-live="polite" variant="secondaryStrong">
            {yieldText}
          </Typography>
        )}
        {(isSubmitted || yieldKatori !== null) && <FieldError message={error} />}
      </Card>
    </Section>
  );
});
