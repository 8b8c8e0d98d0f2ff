import type { ComponentProps, ReactElement } from 'react';

import type { Button } from '../../components/Button';
import { NutritionFooter } from '../../components/NutritionFooter';
import type { StandaloneFood } from '../../domain/meals/standaloneFood';
import { sumNutrients } from '../../domain/nutrition';

interface FoodFooterProps extends ComponentProps<typeof Button> {
  food: StandaloneFood | null;
}

export function FoodFooter({ food, ...buttonProps }: FoodFooterProps): ReactElement {
  return (
    <NutritionFooter
      nutrients={food?.nutrients ?? sumNutrients([])}
      caption="for one person"
      action={buttonProps}
    />
  );
}
