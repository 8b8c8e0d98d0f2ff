import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Typography } from '../../components/Typography';
import { useColumnClass } from '../../components/useColumnClass';
import { convertToPer100 } from '../../domain/forms/ingredientForm';
import { getNutrientUnit, nutrientLabels } from '../../domain/labels';
import { parseNumber } from '../../domain/numbers';
import { nutrientNames } from '../../domain/nutrition';
import { useSettings } from '../../hooks/ledger/useSettings';
import { useFormats } from '../../hooks/useFormats';
import type { IngredientForm } from './useIngredientForm';

const BASIS_OPTIONS = [
  { value: 'per100', label: 'Per 100 g' },
  { value: 'perServing', label: 'Per serving' },
] as const;

interface NutrientFieldsProps {
  form: IngredientForm;
  isApproximate: boolean;
  onSubmit: () => void;
}

export function NutrientFields({
  form,
  isApproximate,
  onSubmit,
}: NutrientFieldsProps): ReactElement {
  const { control } = form;
  const { locale } = useSettings();
  const { formatInteger } = useFormats();
  const [basis, servingText, kcalText] = useWatch({
    control,
    name: ['basis', 'servingGrams', 'kcal'],
  });
  const isPerServing = basis === 'perServing';
  const servingGrams = parseNumber(servingText, locale);
  const kcal = parseNumber(kcalText, locale);
  const columnClass = useColumnClass('basis-2/5');
  const numberFieldProps = { control, inputMode: 'decimal', submitBehavior: 'submit' } as const;

  return (
    <Section
      title="Nutrition"
      detail={isApproximate ? 'Approximate, from a similar food' : undefined}
    >
      <Card className="gap-3">
        <SegmentedControl
          label="Figures are"
          options={BASIS_OPTIONS}
          value={basis}
          onChange={value => form.setValue('basis', value)}
        />
        {isPerServing && (
          <FormTextField
            {...numberFieldProps}
            name="servingGrams"
            label="Serving size on the label"
            suffix="g"
            autoFocus
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('kcal')}
          />
        )}
        <View className="flex-row flex-wrap gap-3">
          {nutrientNames.map((nutrient, index) => {
            const nextNutrient = nutrientNames[index + 1];
            return (
              <FormTextField
                {...numberFieldProps}
                key={nutrient}
                name={nutrient}
                label={nutrientLabels[nutrient]}
                suffix={getNutrientUnit(nutrient)}
                returnKeyType={nextNutrient ? 'next' : 'done'}
                onSubmitEditing={() => (nextNutrient ? form.setFocus(nextNutrient) : onSubmit())}
                className={columnClass}
              />
            );
          })}
        </View>
        {isPerServing && servingGrams !== null && servingGrams > 0 && kcal !== null && (
          <Typography aria-live="polite" variant="secondaryStrong">
            {`That is ${formatInteger(convertToPer100(kcal, servingGrams))} kcal per 100 g.`}
          </Typography>
        )}
      </Card>
    </Section>
  );
}
