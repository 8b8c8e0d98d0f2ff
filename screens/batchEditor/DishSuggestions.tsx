import { memo, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { HorizontalScroller } from '../../components/HorizontalScroller';
import { NoticeBanner } from '../../components/NoticeBanner';
import { Typography } from '../../components/Typography';
import { useServices } from '../../contexts/ServicesContext';
import { createDishFromTemplate, findTemplates } from '../../domain/catalog/dishTemplate';
import { getDayKey } from '../../domain/days';
import { getDishKind } from '../../domain/dishKind';
import { applyDish, createDishFromBatch, type RepeatedDish } from '../../domain/draft/batchDraft';
import { normalizeText } from '../../domain/text';
import { useTodayKey } from '../../hooks/device/useTodayKey';
import { type EarlierDishes, useEarlierDishes } from '../../hooks/ledger/useDishes';
import { useFormats } from '../../hooks/useFormats';
import { DishTile } from './DishTile';
import type { DraftFieldProps } from './useBatchDraft';

const MAX_TEMPLATE_COUNT = 8;

interface DishTilesProps extends DraftFieldProps<never> {
  earlierDishes: EarlierDishes;
}

/** Renders when a lookup arrives, and not also on the keystroke that starts it. */
const DishTiles = memo(function DishTilesView({
  earlierDishes: { typedName, batches },
  setDraft,
  context,
}: DishTilesProps): ReactElement | null {
  const { generateId, ingredientSource } = useServices();
  const { formatRelativeDay } = useFormats();
  const todayKey = useTodayKey();

  function chooseDish(dish: RepeatedDish): void {
    Keyboard.dismiss();
    setDraft(draft => applyDish(draft, dish));
  }

  const templates = findTemplates(ingredientSource.listTemplates(), typedName)
    .filter(({ name }) => !batches.some(({ dishKey }) => dishKey === normalizeText(name)))
    .slice(0, MAX_TEMPLATE_COUNT);
  if (batches.length + templates.length === 0) {
    return null;
  }

  return (
    <View className="gap-1">
      <Typography role="heading" variant="secondaryBold" color="foreground-muted">
        {batches.length > 0 ? 'Cook again' : 'Start from an everyday dish'}
      </Typography>
      <HorizontalScroller>
        {batches.map(batch => (
          <DishTile
            key={batch.id}
            name={batch.dishName}
            caption={formatRelativeDay(getDayKey(batch.cookedAt), todayKey)}
            kind={getDishKind(batch)}
            onPress={() => chooseDish(createDishFromBatch(batch, context, generateId))}
          />
        ))}
        {templates.map(template => (
          <DishTile
            key={template.id}
            name={template.name}
            caption="Everyday dish"
            kind={getDishKind({ dishName: template.name, portionUnit: template.portionUnit })}
            onPress={() => chooseDish(createDishFromTemplate(template, { ...context, generateId }))}
          />
        ))}
      </HorizontalScroller>
    </View>
  );
});

/** Offers the household's earlier dishes, then the templates. A choice fills the whole form. */
export function DishSuggestions({
  dishName,
  ...tileProps
}: DraftFieldProps<'dishName'>): ReactElement | undefined {
  const { data: earlierDishes, isError, refetch } = useEarlierDishes(dishName);
  if (isError) {
    const action = { label: 'Try again', onPress: refetch };
    return <NoticeBanner message="Your earlier dishes didn’t load." action={action} />;
  }
  return earlierDishes && <DishTiles {...tileProps} earlierDishes={earlierDishes} />;
}
