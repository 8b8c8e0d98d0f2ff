import { clsx } from 'clsx';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { AutocompleteList } from '../../components/AutocompleteList';
import { RowSeparator } from '../../components/DividedList';
import { SectionTitle } from '../../components/SectionTitle';
import { Typography } from '../../components/Typography';
import { catalogCredits } from '../../domain/catalog/credits';
import type { IngredientOption } from '../../domain/search/ingredientIndex';
import { useIngredients } from '../../hooks/ledger/useIngredients';
import { IngredientOptionRow } from './IngredientOptionRow';

export interface IngredientSection {
  title: string;
  options: IngredientOption[];
}

type SearchProps = Omit<
  ComponentProps<typeof AutocompleteList>,
  'items' | 'getKey' | 'renderItem' | 'footer'
>;

interface IngredientListProps extends SearchProps {
  sections: IngredientSection[];
  onSelect: (option: IngredientOption) => void;
}

/** Each row draws its own part of the section's card, so a long list is virtualised by row. */
export function IngredientList({
  sections,
  onSelect,
  ...searchProps
}: IngredientListProps): ReactElement {
  const ownIngredients = useIngredients().data;
  const rows = sections.flatMap(({ title, options }) =>
    options.map((option, index) => ({
      title,
      option,
      isFirst: index === 0,
      isLast: index === options.length - 1,
    })),
  );

  return (
    <AutocompleteList
      {...searchProps}
      items={rows}
      getKey={({ option }) => option.ingredient.id}
      renderItem={({ title, option, isFirst, isLast }) => (
        <>
          {isFirst && <SectionTitle title={title} />}
          <View
            className={clsx(
              'bg-surface px-4',
              isFirst && 'rounded-t-card',
              isLast && 'mb-3 rounded-b-card',
            )}
          >
            <IngredientOptionRow
              option={option}
              lastUsedAt={ownIngredients?.find(({ id }) => id === option.ingredient.id)?.lastUsedAt}
              onPress={() => onSelect(option)}
            />
            {!isLast && <RowSeparator />}
          </View>
        </>
      )}
      footer={
        <Typography variant="caption" color="foreground-muted" className="px-1">
          {`Figures from: ${catalogCredits.join(' ')}`}
        </Typography>
      }
    />
  );
}
