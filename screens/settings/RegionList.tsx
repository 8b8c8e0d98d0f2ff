import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';

import { RowSeparator } from '../../components/DividedList';
import { EmptyMessage } from '../../components/EmptyMessage';
import { Icon } from '../../components/Icon';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { type Region, searchRegions } from '../../domain/regions';

interface RegionListProps {
  selectedCode: string;
  onSelect: (code: string) => void;
}

export function RegionList({ selectedCode, onSelect }: RegionListProps): ReactElement {
  const [query, setQuery] = useState('');
  const matches = searchRegions(query);
  const regions = [
    ...matches.filter(({ code }) => code === selectedCode),
    ...matches.filter(({ code }) => code !== selectedCode),
  ];

  function renderRegion({ code, name }: Region): ReactElement {
    const isSelected = code === selectedCode;
    return (
      <Touchable
        role="radio"
        label={name}
        aria-checked={isSelected}
        onPress={() => onSelect(code)}
        className="flex-row items-center gap-3 py-3.5"
      >
        <Typography variant={isSelected ? 'bodyBold' : 'body'} className="flex-1">
          {name}
        </Typography>
        {isSelected && <Icon glyph={Check} color="primary" />}
      </Touchable>
    );
  }

  return (
    <View className="flex-1 gap-2 px-page pt-1">
      <TextField
        label="Search countries"
        placeholder="Search countries"
        isLabelHidden
        icon={Search}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="search"
      />
      <FlatList
        data={regions}
        keyExtractor={region => region.code}
        renderItem={({ item }) => renderRegion(item)}
        ItemSeparatorComponent={RowSeparator}
        ListEmptyComponent={
          <EmptyMessage
            icon={Search}
            title="No country by that name"
            message="Check the spelling, or try its English name."
          />
        }
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
}
