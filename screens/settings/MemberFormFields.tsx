import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { Section } from '../../components/Section';
import { Typography } from '../../components/Typography';
import { useColumnClass } from '../../components/useColumnClass';
import { getNutrientUnit, nutrientLabels } from '../../domain/labels';
import { nutrientNames } from '../../domain/nutrition';
import { targetFieldByNutrient } from '../../domain/targets';
import type { MemberForm } from './useMemberForm';

interface MemberFormFieldsProps {
  form: MemberForm;
  onSubmit: () => void;
}

export function MemberFormFields({ form, onSubmit }: MemberFormFieldsProps): ReactElement {
  const columnClass = useColumnClass('basis-2/5');
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('kcalTarget')}
      />
      <Section title="Daily targets" detail="Optional">
        <Card className="gap-3">
          <View className="flex-row flex-wrap gap-3">
            {nutrientNames.map((nutrient, index) => {
              const nextNutrient = nutrientNames[index + 1];
              return (
                <FormTextField
                  key={nutrient}
                  control={form.control}
                  name={targetFieldByNutrient[nutrient]}
                  label={nutrientLabels[nutrient]}
                  suffix={getNutrientUnit(nutrient)}
                  inputMode="numeric"
                  returnKeyType={nextNutrient ? 'next' : 'done'}
                  submitBehavior="submit"
                  onSubmitEditing={() =>
                    nextNutrient ? form.setFocus(targetFieldByNutrient[nextNutrient]) : onSubmit()
                  }
                  className={columnClass}
                />
              );
            })}
          </View>
          <Typography variant="caption" color="foreground-muted">
            Each target adds a ring on Today. Leave one blank to see only the total.
          </Typography>
        </Card>
      </Section>
    </>
  );
}
