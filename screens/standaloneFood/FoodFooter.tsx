import type { ComponentProps, ReactElement } from 'react';

import { Button } from '../../components/Button';
import { FooterPanel } from '../../components/FooterPanel';
import { MedicalNotice } from '../../components/MedicalNotice';
import { NutritionSummary } from '../../components/NutritionSummary';
import { sumNutrients } from '../../domain/nutrition';
import type { StandaloneFood } from '../../domain/standaloneFood';

interface FoodFooterProps extends ComponentProps<typeof Button> {
  food: StandaloneFood | null;
}

export function FoodFooter({ food, ...buttonProps }: FoodFooterProps): ReactElement {
  return (
    <FooterPanel>
      <NutritionSummary nutrients={food?.nutrients ?? sumNutrients([])} caption="for one person" />
      <Button {...buttonProps} />
      <MedicalNotice />
    </FooterPanel>
  );
}
