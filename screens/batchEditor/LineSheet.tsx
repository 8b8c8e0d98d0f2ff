import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { LinkButton } from '../../components/LinkButton';
import { ListRow } from '../../components/ListRow';
import { MedicalNotice } from '../../components/MedicalNotice';
import { NutritionSummary } from '../../components/NutritionSummary';
import { Sheet } from '../../components/Sheet';
import { ToggleSwitch } from '../../components/ToggleSwitch';
import type { LineSubject } from '../../domain/draft/lineForm';
import { formatGrams } from '../../domain/lines/formatAmount';
import type { ParseContext } from '../../domain/lines/parsedLine';
import { getLineNutrients } from '../../domain/nutrition';
import { useSaveUnitWeight } from '../../hooks/ledger/useIngredients';
import { useFormats } from '../../hooks/useFormats';
import { FoodIcon } from '../ingredients/FoodIcon';
import { LineAmountFields } from './LineAmountFields';
import type { LineActions } from './useLineActions';
import { useLineForm } from './useLineForm';

interface LineSheetProps {
  subject: LineSubject;
  isNew: boolean;
  context: ParseContext;
  actions: LineActions;
}

export function LineSheet({ subject, isNew, context, actions }: LineSheetProps): ReactElement {
  const { ingredient } = subject;
  const formats = useFormats();
  // The sheet hides, and keeps its form, while Ingredient search is on top.
  const isScreenFocused = useIsFocused();
  const lineForm = useLineForm(subject, context);
  const { previewLine, typedUnitWeight } = lineForm;
  const { mutate: saveUnitWeight } = useSaveUnitWeight();
  const [shouldKeepWeight, setShouldKeepWeight] = useState(true);
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const [initialIngredientId] = useState(ingredient.id);
  const hasChanges = lineForm.form.formState.isDirty || ingredient.id !== initialIngredientId;
  const approximateMark = ingredient.isApproximate ? ' · approximate' : '';

  const submitLine = lineForm.form.handleSubmit(line => {
    if (typedUnitWeight && shouldKeepWeight) {
      saveUnitWeight(typedUnitWeight);
    }
    actions.saveEditedLine(subject, line);
  });

  return (
    <>
      <Sheet
        isOpen={isScreenFocused && !isAskingToDiscard}
        title={isNew ? 'How much?' : 'Edit ingredient'}
        onClose={hasChanges ? () => setIsAskingToDiscard(true) : actions.closeEditor}
        footer={
          <>
            <View className="flex-row gap-2.5">
              {!isNew && (
                <Button
                  label="Remove"
                  variant="danger"
                  onPress={() => actions.removeLine(subject.id)}
                  className="flex-1"
                />
              )}
              <Button
                label={isNew ? 'Add to pot' : 'Done'}
                onPress={submitLine}
                className="flex-1"
              />
            </View>
            <MedicalNotice />
          </>
        }
      >
        <Card isFlush>
          <ListRow
            title={ingredient.name}
            subtitle={`${formats.formatInteger(ingredient.kcalPer100)} kcal per 100 g${approximateMark}`}
            leading={<FoodIcon group={context.index.findOption(ingredient.id)?.food?.group} />}
            control={
              <LinkButton
                label="Change"
                accessibilityLabel="Change food"
                onPress={() => actions.changeFood(subject)}
              />
            }
          />
        </Card>
        <LineAmountFields lineForm={lineForm} ingredient={ingredient} onSubmit={submitLine} />
        {typedUnitWeight && (
          <ListRow
            title="Use this weight next time"
            control={
              <ToggleSwitch
                label="Use this weight next time"
                isOn={shouldKeepWeight}
                onChange={setShouldKeepWeight}
              />
            }
          />
        )}
        <Card>
          <NutritionSummary
            nutrients={getLineNutrients({ ...ingredient, grams: previewLine?.grams ?? 0 })}
            caption={
              previewLine ? `in ${formatGrams(previewLine.grams, formats)}` : 'No amount yet'
            }
          />
        </Card>
      </Sheet>
      <ConfirmationSheet
        isOpen={isAskingToDiscard}
        title="Discard this change?"
        message={`What you entered for ${ingredient.name} isn’t in the pot yet.`}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={actions.closeEditor}
        onClose={() => setIsAskingToDiscard(false)}
      />
    </>
  );
}
