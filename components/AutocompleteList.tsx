import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, type FlatListProps, ScrollView, StyleSheet } from 'react-native';
import { AutocompleteInput } from 'react-native-autocomplete-input';

import tokens from '../theme/tokens.json';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fitContent: { flex: 0, flexBasis: 'auto' },
  input: { borderWidth: 0, paddingHorizontal: tokens.sizes.page, paddingVertical: 4 },
  content: { paddingHorizontal: tokens.sizes.page, paddingTop: 6, paddingBottom: 16, flexGrow: 1 },
});

const SCROLL_PROPS = {
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: 'handled',
  showsVerticalScrollIndicator: false,
} as const;

/** Drops the library's style, which floats a white box over the page. */
function ResultList<Item>({ style, ...listProps }: FlatListProps<Item>): ReactElement {
  return <FlatList {...listProps} {...SCROLL_PROPS} />;
}

interface AutocompleteListProps<Item> {
  label: string;
  placeholder: string;
  query: string;
  onChangeQuery: (query: string) => void;
  autoFocus?: boolean;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  /** Shown in place of the items and `footer` when there are no items. */
  emptyContent: ReactNode;
}

/** A search field above its results. It fills a `Screen` that is not scrollable. */
export function AutocompleteList<Item>({
  query,
  onChangeQuery,
  items,
  getKey,
  renderItem,
  header,
  footer,
  emptyContent,
  ...fieldProps
}: AutocompleteListProps<Item>): ReactElement {
  const isEmpty = items.length === 0;
  const clearButton = (
    <IconButton
      icon={CircleX}
      label="Clear search"
      variant="plain"
      onPress={() => onChangeQuery('')}
    />
  );

  return (
    <>
      <AutocompleteInput
        data={items}
        hideResults={isEmpty}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        containerStyle={isEmpty ? styles.fitContent : styles.fill}
        inputContainerStyle={styles.input}
        listContainerStyle={styles.fill}
        renderTextInput={({ style, ...inputProps }) => (
          <TextField
            {...inputProps}
            {...fieldProps}
            isLabelHidden
            icon={Search}
            trailing={query !== '' && clearButton}
          />
        )}
        renderResultList={ResultList<Item>}
        flatListProps={{
          keyExtractor: getKey,
          renderItem: ({ item, index }) => renderItem(item, index),
          ListHeaderComponent: header,
          ListFooterComponent: footer,
        }}
      />
      {isEmpty && (
        <ScrollView {...SCROLL_PROPS}>
          {header}
          {emptyContent}
        </ScrollView>
      )}
    </>
  );
}
