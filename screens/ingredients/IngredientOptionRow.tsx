import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { Typography } from '../../components/Typography';
import { describeFood, getStateLabel } from '../../domain/catalog/catalogFood';
import { type DayKey, getAgeInDays } from '../../domain/days';
import type { IngredientOption } from '../../domain/search/ingredientIndex';
import { useTodayKey } from '../../hooks/device/useTodayKey';
import { useFormats } from '../../hooks/useFormats';
import { useIsLargeText } from '../../theme/typography';
import { FoodIcon } from './FoodIcon';

function describeLastUse(lastUsedAt: number, todayKey: DayKey): string {
  const ageInDays = Math.max(0, getAgeInDays(lastUsedAt, todayKey));
  return `Used ${['today', 'yesterday'][ageInDays] ?? `${ageInDays} days ago`}`;
}

function describeOption({ ingredient, food }: IngredientOption, lastUseText?: string): string {
  const foodText = food && (lastUseText ? getStateLabel(food) : describeFood(food));
  return [ingredient.isApproximate && 'Approximate', food ? foodText : 'Added by you', lastUseText]
    .filter(Boolean)
    .join(' · ');
}

interface IngredientOptionRowProps {
  option: IngredientOption;
  lastUsedAt?: number | null;
  onPress: () => void;
}

export function IngredientOptionRow({
  option,
  lastUsedAt,
  onPress,
}: IngredientOptionRowProps): ReactElement {
  const { name, kcalPer100, isApproximate } = option.ingredient;
  const todayKey = useTodayKey();
  const isLargeText = useIsLargeText();
  const kcalText = useFormats().formatInteger(kcalPer100);
  const subtitle =
    describeOption(option, lastUsedAt ? describeLastUse(lastUsedAt, todayKey) : undefined) ||
    undefined;

  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      leading={<FoodIcon group={option.food?.group} />}
      trailing={
        <View className={isLargeText ? 'flex-row items-baseline gap-2' : 'items-end'}>
          <Typography variant="bodyBold">{isApproximate ? `~${kcalText}` : kcalText}</Typography>
          <Typography variant="caption" color="foreground-muted">
            kcal/100 g
          </Typography>
        </View>
      }
      accessibilityLabel={[name, subtitle, `${kcalText} kcal per 100 g`].filter(Boolean).join(', ')}
      onPress={onPress}
    />
  );
}
