import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { FooterPanel } from '../../components/FooterPanel';
import { FormTextField } from '../../components/FormTextField';
import { MedicalNotice } from '../../components/MedicalNotice';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { UnsavedChangesSheet } from '../../components/UnsavedChangesSheet';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import {
  useCreateIngredient,
  useIngredients,
  useUpdateIngredient,
} from '../../hooks/ledger/useIngredients';
import { useSingleSave } from '../../hooks/ledger/useSingleSave';
import type { StackRouteProps } from '../../navigation/routes';
import { createPickAction } from './createPickAction';
import { DeleteIngredientButton } from './DeleteIngredientButton';
import { NutrientFields } from './NutrientFields';
import { UnitWeightFields } from './UnitWeightFields';
import { useIngredientForm } from './useIngredientForm';

export function IngredientEditorScreen({
  navigation,
  route,
}: StackRouteProps<'IngredientEditor'>): ReactElement {
  const { ingredientId, name, caller } = route.params;
  const ownIngredients = useIngredients().data;
  // Kept from the list that opened this screen, so a deletion cannot turn it into a new form.
  const [ingredient] = useState(() => ownIngredients?.find(({ id }) => id === ingredientId));
  const form = useIngredientForm(ingredient ?? { name });
  const guard = useUnsavedChangesGuard(form.formState.isDirty);
  const creation = useCreateIngredient();
  const update = useUpdateIngredient();
  const createOnce = useSingleSave(creation, (_, { id }) => returnIngredient(id));
  const updateOnce = useSingleSave(update, guard.closeScreen);

  function returnIngredient(id: string): void {
    guard.allowExit();
    if (caller) {
      navigation.dispatch(createPickAction(caller, id));
    } else {
      navigation.goBack();
    }
  }

  const saveIngredient = form.handleSubmit(fields =>
    ingredient ? updateOnce({ ingredientId: ingredient.id, fields }) : createOnce(fields),
  );

  return (
    <Screen
      header={<TitleBar title={ingredient ? 'Edit ingredient' : 'Add manually'} />}
      footer={
        <FooterPanel>
          <Button
            label="Save ingredient"
            isPending={creation.isPending || update.isPending}
            onPress={saveIngredient}
          />
          <MedicalNotice />
        </FooterPanel>
      }
    >
      {ingredient && (
        <NoticeBanner tone="neutral" message="Pots you have already saved keep their figures." />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus={!ingredient && !name}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('kcal')}
      />
      <NutrientFields
        form={form}
        isApproximate={ingredient?.isApproximate ?? false}
        onSubmit={saveIngredient}
      />
      <UnitWeightFields form={form} unitGrams={ingredient?.unitGrams ?? {}} />
      {ingredient && (
        <DeleteIngredientButton ingredient={ingredient} onDeleted={guard.closeScreen} />
      )}
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}
