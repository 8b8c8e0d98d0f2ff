import { type ReactElement, type Ref, useCallback } from 'react';
import { View } from 'react-native';

import { DishArtwork } from '../../components/artwork/DishArtwork';
import { DateTimeRow } from '../../components/DateTimeRow';
import { FieldError } from '../../components/FieldError';
import { type InputHandle, ThemedInput } from '../../components/ThemedInput';
import { getDishKind } from '../../domain/dishKind';
import { isResolvedLine } from '../../domain/draft/draftLine';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import type { DraftState } from './useBatchDraft';

/** A longer name is set in smaller type, so that more of it fits. */
const MAX_LARGE_NAME_LENGTH = 18;

interface DishHeaderProps {
  state: DraftState;
  inputRef: Ref<InputHandle>;
  error?: string;
  onSubmit: () => void;
}

export function DishHeader({ state, inputRef, error, onSubmit }: DishHeaderProps): ReactElement {
  const { draft, updateDraft } = state;
  const changeCookedAt = useCallback(
    (cookedAt: number) => updateDraft({ cookedAt }),
    [updateDraft],
  );
  const lines = draft.lines.filter(isResolvedLine);
  const isBlank = draft.dishName === '' && draft.lines.length === 0;

  return (
    <View className="-mb-2 -mt-1 flex-row items-center gap-3">
      <DishArtwork kind={isBlank ? 'empty' : getDishKind({ ...draft, lines })} size={64} />
      <View className="flex-1">
        <ThemedInput
          ref={inputRef}
          label="Dish name"
          placeholder="What’s cooking?"
          variant={draft.dishName.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'figure'}
          value={draft.dishName}
          // The field is multiline only so that a long name wraps.
          multiline
          scrollEnabled={false}
          onChangeText={text => updateDraft({ dishName: text.replace(/[\r\n]+/g, ' ') })}
          accessibilityHint={error}
          autoFocus={isBlank}
          autoCorrect={false}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={onSubmit}
          className="w-full pb-0 pt-3.5"
        />
        <FieldError message={error} />

        <DateTimeRow
          label="Cooked"
          variant="inline"
          value={draft.cookedAt}
          onChange={changeCookedAt}
        />
      </View>
    </View>
  );
}
