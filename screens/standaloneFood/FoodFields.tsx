import type { ReactElement } from 'react';

import { SegmentedControl } from '../../components/SegmentedControl';
import { FoodLineField } from './FoodLineField';
import { TypedFoodFields } from './TypedFoodFields';
import type { FoodEntry } from './useFoodEntry';

const MODE_OPTIONS = [
  { value: 'line', label: 'Food and amount' },
  { value: 'typed', label: 'Name and kcal' },
] as const;

export function FoodFields({ entry }: { entry: FoodEntry }): ReactElement {
  return (
    <>
      <SegmentedControl
        label="How to enter it"
        options={MODE_OPTIONS}
        value={entry.mode}
        onChange={entry.changeMode}
      />
      {entry.mode === 'line' ? (
        <FoodLineField entry={entry} />
      ) : (
        <TypedFoodFields form={entry.typedForm} />
      )}
    </>
  );
}
