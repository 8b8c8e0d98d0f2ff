import { type ReactElement, useRef } from 'react';

import { DishArtwork } from '../../components/artwork/DishArtwork';
import { Card } from '../../components/Card';
import { KcalAmount } from '../../components/KcalAmount';
import { LinkButton } from '../../components/LinkButton';
import { ListRow } from '../../components/ListRow';
import { TextField } from '../../components/TextField';
import type { InputHandle } from '../../components/ThemedInput';
import { getDishKind } from '../../domain/dishKind';
import { formatLineAmount } from '../../domain/lines/formatAmount';
import { useFormats } from '../../hooks/useFormats';
import { LineChoices } from '../ingredients/LineChoices';
import { useIngredientPicker } from '../ingredients/useIngredientPicker';
import type { FoodEntry } from './useFoodEntry';

const MAX_TEXT_LENGTH = 120;

export function FoodLineField({ entry }: { entry: FoodEntry }): ReactElement {
  const formats = useFormats();
  const pickIngredient = useIngredientPicker();
  const inputRef = useRef<InputHandle>(null);
  const { text, parsedLine, food } = entry.line;
  const errorMessage = parsedLine
    ? 'Choose below, or change what you typed.'
    : 'Type a food and its amount.';

  return (
    <>
      <TextField
        ref={inputRef}
        label="What did each person have?"
        placeholder="1 banana"
        hint={text === '' ? 'Or 1 katori rice, 1 glass milk, 30 g almonds' : undefined}
        error={entry.isLineRejected ? errorMessage : null}
        value={text}
        onChangeText={entry.changeLineText}
        maxLength={MAX_TEXT_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      {food?.line && (
        <Card isFlush>
          <ListRow
            title={food.name}
            subtitle={formatLineAmount(food.line, formats)}
            leading={
              <DishArtwork
                kind={getDishKind({ dishName: food.name, batchType: 'standalone' })}
                size={40}
              />
            }
            trailing={<KcalAmount kcal={food.nutrients.kcal} />}
          />
        </Card>
      )}
      {parsedLine?.needsReview && (
        <Card isFlush className="pb-2 pt-3">
          <LineChoices
            line={parsedLine}
            context={entry.context}
            onChange={entry.correctParsedLine}
            onSearch={() =>
              pickIngredient(parsedLine.typedName, ingredient =>
                entry.correctParsedLine({ ingredient }),
              )
            }
            onEditAmount={() => inputRef.current?.focus()}
          />
          {parsedLine.unsure.food && (
            <LinkButton
              label="Enter its kcal instead"
              onPress={() => entry.changeMode('typed')}
              className="self-start"
            />
          )}
        </Card>
      )}
    </>
  );
}
