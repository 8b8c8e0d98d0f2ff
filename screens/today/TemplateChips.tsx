import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { DishArtwork } from '../../components/artwork/DishArtwork';
import { ChoiceChip } from '../../components/ChoiceChip';
import { Typography } from '../../components/Typography';
import { useServices } from '../../contexts/ServicesContext';
import type { DishTemplate } from '../../domain/catalog/dishTemplate';
import type { DayKey } from '../../domain/days';
import { getDishKind } from '../../domain/dishKind';

export function TemplateChips({ dayKey }: { dayKey: DayKey }): ReactElement {
  const navigation = useNavigation();
  const { ingredientSource } = useServices();

  function renderTemplate({ id, name, portionUnit }: DishTemplate): ReactElement {
    return (
      <ChoiceChip
        label={name}
        leading={<DishArtwork kind={getDishKind({ dishName: name, portionUnit })} size={28} />}
        onPress={() => navigation.navigate('BatchEditor', { templateId: id, dayKey })}
      />
    );
  }

  return (
    <View className="-mx-page gap-1 pt-1">
      <Typography variant="secondary" color="foreground-muted" className="px-page text-center">
        or start from an everyday dish
      </Typography>
      <FlatList
        horizontal
        data={ingredientSource.listTemplates()}
        renderItem={({ item }) => renderTemplate(item)}
        initialNumToRender={5}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-page"
      />
    </View>
  );
}
