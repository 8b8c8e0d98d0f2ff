import type { ReactElement } from 'react';

import { DishArtwork } from '../../components/artwork/DishArtwork';
import { Card } from '../../components/Card';
import { KcalAmount } from '../../components/KcalAmount';
import { ListRow } from '../../components/ListRow';
import { TextField } from '../../components/TextField';
import { getDishKind } from '../../domain/dishKind';
import { formatLineAmount } from '../../domain/lines/formatAmount';
import { useFormats } from '../../hooks/useFormats';
import { LineChoices } from './LineChoices';
import type { FoodEntry } from './useFoodEntry';

const MAX_TEXT_LENGTH = 120;

export function FoodLineField({ entry }: { entry: FoodEntry }): ReactElement {
  const formats = useFormats();
  const { text, parsedLine, food } = entry.line;
  const errorMessage = parsedLine
    ? 'Choose below, or change what you typed.'
    : 'Type a food and its amount.';

  return (
    <>
      <TextField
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
        <LineChoices
          line={parsedLine}
          onChoose={entry.correctParsedLine}
          onEnterKcal={() => entry.changeMode('typed')}
        />
      )}
    </>
  );
}
