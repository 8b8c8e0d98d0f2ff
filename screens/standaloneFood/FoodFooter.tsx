import type { ComponentProps, ReactElement } from 'react';

import type { Button } from '../../components/Button';
import { NutritionFooter } from '../../components/NutritionFooter';
import { sumNutrients } from '../../domain/nutrition';
import type { StandaloneFood } from '../../domain/standaloneFood';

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
