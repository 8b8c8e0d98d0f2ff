import SearchX from 'lucide-react-native/icons/search-x';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { type ReactElement, useState } from 'react';

import { EmptyMessage } from '../../components/EmptyMessage';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import type { IngredientIndex } from '../../domain/search/ingredientIndex';
import { useIngredientIndex } from '../../hooks/ledger/useIngredientIndex';
import { useIngredients } from '../../hooks/ledger/useIngredients';
import type { StackRouteProps } from '../../navigation/routes';
import { AddManuallyFooter } from './AddManuallyFooter';
import { IngredientList, type IngredientSection } from './IngredientList';

const nameCollator = new Intl.Collator();

function listOwnSections(index: IngredientIndex, query: string): IngredientSection[] {
  const options = index.search(query, Infinity).filter(option => option.isOwn);
  if (query.trim() === '') {
    options.sort((first, second) =>
      nameCollator.compare(first.ingredient.name, second.ingredient.name),
    );
  }
  return [
    { title: 'Added by you', options: options.filter(({ food }) => food === null) },
    { title: 'Used in your cooking', options: options.filter(({ food }) => food !== null) },
  ];
}

export function OwnIngredientsScreen({ navigation }: StackRouteProps<'Ingredients'>): ReactElement {
  const [query, setQuery] = useState('');
  const ingredientsQuery = useIngredients();
  const index = useIngredientIndex();

  return (
    <Screen
      isScrollable={false}
      header={<TitleBar title="My ingredients" />}
      footer={
        <AddManuallyFooter
          onPress={() => navigation.navigate('IngredientEditor', { name: query.trim() })}
        />
      }
    >
      <QueryContent query={ingredientsQuery}>
        {ingredients =>
          ingredients.length === 0 ? (
            <EmptyMessage
              icon={ShoppingBasket}
              title="No ingredients yet"
              message="Whatever you cook with is kept here. You can also add a packet from its label."
            />
          ) : (
            <IngredientList
              label="Search my ingredients"
              placeholder="Search"
              query={query}
              onChangeQuery={setQuery}
              sections={listOwnSections(index, query)}
              onSelect={({ ingredient }) =>
                navigation.navigate('IngredientEditor', { ingredientId: ingredient.id })
              }
              emptyContent={
                <EmptyMessage
                  icon={SearchX}
                  title="None of yours match"
                  message="Try another name, or add it."
                />
              }
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
