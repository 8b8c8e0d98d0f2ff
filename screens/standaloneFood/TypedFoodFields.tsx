import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FormTextField } from '../../components/FormTextField';
import { Typography } from '../../components/Typography';
import { useColumnClass } from '../../components/useColumnClass';
import { nutrientLabels } from '../../domain/labels';
import { macroNames } from '../../domain/nutrition';
import type { FoodEntry } from './useFoodEntry';

export function TypedFoodFields({ form }: { form: FoodEntry['typedForm'] }): ReactElement {
  const columnClass = useColumnClass('basis-24');
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Restaurant thali"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('kcal')}
      />
      <FormTextField
        control={form.control}
        name="kcal"
        label="Calories for each person"
        suffix="kcal"
        inputMode="decimal"
        returnKeyType="done"
      />
      <View className="flex-row flex-wrap gap-2.5">
        {macroNames.map(macro => (
          <FormTextField
            key={macro}
            control={form.control}
            name={macro}
            label={nutrientLabels[macro]}
            suffix="g"
            inputMode="decimal"
            returnKeyType="done"
            className={columnClass}
          />
        ))}
      </View>
      <Typography variant="caption" color="foreground-muted">
        These three are optional. A blank counts as 0.
      </Typography>
    </>
  );
}
