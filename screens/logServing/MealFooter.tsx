import type { ReactElement } from 'react';

import { NutritionFooter } from '../../components/NutritionFooter';
import { formatLogLabel } from '../../domain/labels';
import {
  formatMealPortions,
  listDishPortions,
  sumMealNutrients,
} from '../../domain/meals/mealDraft';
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
    <NutritionFooter
      nutrients={sumMealNutrients(dishes)}
      caption={formatMealPortions(dishes, formats) || 'Nothing chosen yet'}
      action={{
        label: formatLogLabel(servingCount),
        isDisabled: servingCount === 0,
        isPending,
        onPress: onSubmit,
      }}
    >
      {focusedDish && <DishNotice dish={focusedDish} />}
    </NutritionFooter>
  );
}
