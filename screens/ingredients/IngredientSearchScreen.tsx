import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';

import { EmptyMessage } from '../../components/EmptyMessage';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import type { IngredientOption } from '../../domain/search/ingredientIndex';
import { useIngredients, useSaveCatalogPicks } from '../../hooks/ledger/useIngredients';
import type { StackRouteProps } from '../../navigation/routes';
import { AddManuallyFooter } from './AddManuallyFooter';
import { createPickAction } from './createPickAction';
import { IngredientList } from './IngredientList';
import { OfflineBanner } from './OfflineBanner';
import { useSearchSections } from './useSearchSections';

export function IngredientSearchScreen({
  navigation,
  route,
}: StackRouteProps<'IngredientSearch'>): ReactElement {
  const { caller } = route.params;
  const [query, setQuery] = useState(route.params.query);
  const ingredientsQuery = useIngredients();
  const sections = useSearchSections(query);
  const { mutate: saveCatalogPicks } = useSaveCatalogPicks();

  function pickOption({ ingredient, isOwn }: IngredientOption): void {
    if (!isOwn) {
      saveCatalogPicks([ingredient]);
    }
    navigation.dispatch(createPickAction(caller, ingredient.id));
  }

  return (
    <Screen
      isScrollable={false}
      header={<TitleBar title="Add ingredient" />}
      footer={
        <AddManuallyFooter
          onPress={() => navigation.navigate('IngredientEditor', { caller, name: query.trim() })}
        />
      }
    >
      <QueryContent query={ingredientsQuery}>
        {() => (
          <IngredientList
            label="Ingredient name"
            placeholder="Toor dal, aloo, पनीर"
            autoFocus
            query={query}
            onChangeQuery={setQuery}
            sections={sections}
            onSelect={pickOption}
            header={<OfflineBanner />}
            emptyContent={
              <EmptyMessage
                icon={SearchX}
                title="No ingredient by that name"
                message="Try another name or spelling, or add it with the figures from its label."
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
