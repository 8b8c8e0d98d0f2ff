import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { Section } from '../../components/Section';
import { Typography } from '../../components/Typography';
import { useColumnClass } from '../../components/useColumnClass';
import type { Ingredient } from '../../domain/entities/ingredient';
import { householdUnits } from '../../domain/units';
import type { IngredientForm } from './useIngredientForm';

interface UnitWeightFieldsProps extends Pick<Ingredient, 'unitGrams'> {
  form: IngredientForm;
}

export function UnitWeightFields({ form, unitGrams }: UnitWeightFieldsProps): ReactElement {
  const units = householdUnits.filter(unit => unit === 'piece' || unit in unitGrams);
  const columnClass = useColumnClass('basis-2/5');
  const fieldProps = {
    control: form.control,
    suffix: 'g',
    inputMode: 'decimal',
    returnKeyType: 'done',
    className: columnClass,
  } as const;

  return (
    <Section title="Weights" detail="Optional">
      <Card className="gap-3">
        <View className="flex-row flex-wrap gap-3">
          <FormTextField
            {...fieldProps}
            name="gramsPer100Ml"
            label="100 ml weighs"
            placeholder="100"
          />
          {units.map(unit => (
            <FormTextField
              {...fieldProps}
              key={unit}
              name={`unitGrams.${unit}`}
              label={`1 ${unit} weighs`}
            />
          ))}
        </View>
        <Typography variant="caption" color="foreground-muted">
          These turn spoons, cups, katoris and pieces into grams.
        </Typography>
      </Card>
    </Section>
  );
}
