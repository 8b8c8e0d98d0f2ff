import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FormTextField } from '../../components/FormTextField';
import { SelectField, type SelectOption } from '../../components/SelectField';
import { useColumnClass } from '../../components/useColumnClass';
import { hasUnitWeight, type LineFormUnit } from '../../domain/draft/lineForm';
import type { Ingredient } from '../../domain/entities/ingredient';
import { listIngredientUnits } from '../../domain/lines/amount';
import { getUnitPlural } from '../../domain/lines/formatAmount';
import type { LineForm } from './useLineForm';

function listUnitOptions(
  ingredient: Ingredient,
  currentUnit: LineFormUnit,
): SelectOption<LineFormUnit>[] {
  const units = new Set<LineFormUnit>([
    ...listIngredientUnits(ingredient),
    'piece',
    currentUnit,
    'unmeasured',
  ]);
  return [...units].map(value => ({
    value,
    label: value === 'unmeasured' ? 'To taste (not counted)' : getUnitPlural(value),
  }));
}

interface LineAmountFieldsProps {
  lineForm: LineForm;
  ingredient: Ingredient;
  onSubmit: () => void;
}

export function LineAmountFields({
  lineForm,
  ingredient,
  onSubmit,
}: LineAmountFieldsProps): ReactElement {
  const { form, unit, changeUnit } = lineForm;
  const columnClass = useColumnClass('basis-2/5');
  const numberFieldProps = {
    control: form.control,
    inputMode: 'decimal',
    returnKeyType: 'done',
    selectTextOnFocus: true,
    onSubmitEditing: onSubmit,
  } as const;

  return (
    <>
      <View className="flex-row flex-wrap items-start gap-3">
        {unit !== 'unmeasured' && (
          <FormTextField
            {...numberFieldProps}
            name="quantity"
            label="Amount"
            autoFocus={form.getValues('quantity') === ''}
            className={columnClass}
          />
        )}
        <SelectField
          label="Unit"
          options={listUnitOptions(ingredient, unit)}
          value={unit}
          onChange={changeUnit}
          className={columnClass}
        />
      </View>
      {hasUnitWeight(unit) && (
        <FormTextField
          {...numberFieldProps}
          name="gramsPerUnit"
          label={`Weight of 1 ${unit}`}
          suffix="g"
        />
      )}
    </>
  );
}
