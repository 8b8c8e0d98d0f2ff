import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { FooterPanel } from '../../components/FooterPanel';
import { MedicalNotice } from '../../components/MedicalNotice';
import { NutritionSummary } from '../../components/NutritionSummary';
import { formatLogLabel } from '../../domain/labels';
import { formatMealPortions, listDishPortions, sumMealNutrients } from '../../domain/mealDraft';
import { useFormats } from '../../hooks/useFormats';
import { DishNotice } from './DishNotice';
import type { MealDraft } from './useMealDraft';

interface MealFooterProps {
  draft: MealDraft;
  isPending: boolean;
  onSubmit: () => void;
}

export function MealFooter({ draft, isPending, onSubmit }: MealFooterProps): ReactElement {
  const formats = useFormats();
  const { dishes, focusedDish } = draft;
  const servingCount = dishes.flatMap(listDishPortions).length;

  return (
    <FooterPanel>
      {/* Here a notice is always in view, and never moves a stepper from under the finger. */}
      {focusedDish && <DishNotice dish={focusedDish} />}
      <NutritionSummary
        nutrients={sumMealNutrients(dishes)}
        caption={formatMealPortions(dishes, formats) || 'Nothing chosen yet'}
      />
      <Button
        label={formatLogLabel(servingCount)}
        isDisabled={servingCount === 0}
        isPending={isPending}
        onPress={onSubmit}
      />
      <MedicalNotice />
    </FooterPanel>
  );
}
