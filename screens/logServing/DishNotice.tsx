import type { ReactElement } from 'react';

import { NoticeBanner } from '../../components/NoticeBanner';
import { YieldNotice } from '../../components/YieldNotice';
import { hasInvalidCount, isOverRemainder, sumDishKatoris } from '../../domain/meals/mealDraft';
import { getServedKatoris } from '../../domain/portions';
import { useFormats } from '../../hooks/useFormats';
import { describeRemainder } from '../../services/messages/writeErrors';
import type { MealDraft } from './useMealDraft';

export function DishNotice({
  dish,
}: {
  dish: NonNullable<MealDraft['focusedDish']>;
}): ReactElement | null {
  const formats = useFormats();
  const { batch } = dish;

  if (hasInvalidCount(dish)) {
    return <NoticeBanner tone="danger" message={`Check the counts for ${batch.dishName}.`} />;
  }
  if (isOverRemainder(dish)) {
    return (
      <YieldNotice
        batch={batch}
        message={describeRemainder(batch.remainingKatoris, batch.portionUnit, formats)}
        requiredYield={getServedKatoris(batch) + sumDishKatoris(dish)}
      />
    );
  }
  if (dish.isLowered) {
    const remainderText = formats.formatPortions(batch.remainingKatoris, batch.portionUnit);
    return <NoticeBanner message={`Less than usual, to fit the ${remainderText} left.`} />;
  }
  return null;
}
