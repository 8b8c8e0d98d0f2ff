import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DishArtwork } from '../../components/artwork/DishArtwork';
import { DividedList } from '../../components/DividedList';
import { ProgressBar } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import { Typography } from '../../components/Typography';
import { getDishKind } from '../../domain/dishKind';
import type { Member } from '../../domain/entities/member';
import type { ServingWithDish } from '../../domain/entities/serving';
import { rankDishes } from '../../domain/insights/intakeInsights';
import { getNutrientUnit, nutrientLabels } from '../../domain/labels';
import type { NutrientName } from '../../domain/nutrition';
import { useFormats } from '../../hooks/useFormats';
import { getNutrientColor } from '../../theme/colors';

const MAX_DISH_COUNT = 5;

interface DishSourcesSectionProps {
  member: Member;
  servings: ServingWithDish[];
  nutrient: NutrientName;
}

export function DishSourcesSection({
  member,
  servings,
  nutrient,
}: DishSourcesSectionProps): ReactElement | null {
  const { formatInteger } = useFormats();
  const dishes = rankDishes(servings, nutrient).slice(0, MAX_DISH_COUNT);
  const [topDish] = dishes;
  if (!topDish) {
    return null;
  }
  const owner = member.name.toLowerCase() === 'me' ? 'your' : `${member.name}’s`;

  return (
    <Section title={`Where ${owner} ${nutrientLabels[nutrient].toLowerCase()} came from`}>
      <DividedList>
        {dishes.map(({ serving, amount }) => (
          <View key={serving.id} accessible className="flex-row items-center gap-3 py-2.5">
            <DishArtwork kind={getDishKind(serving)} size={34} />
            <View className="flex-1 gap-1.5">
              <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                <Typography variant="secondaryStrong" className="shrink">
                  {serving.dishName}
                </Typography>
                <Typography variant="secondaryBold">
                  {`${formatInteger(amount)} ${getNutrientUnit(nutrient)}`}
                </Typography>
              </View>
              <ProgressBar
                fraction={amount / topDish.amount}
                color={getNutrientColor(nutrient)}
                hasTrack={false}
              />
            </View>
          </View>
        ))}
      </DividedList>
    </Section>
  );
}
