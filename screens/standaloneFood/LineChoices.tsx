import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { ChoiceChip } from '../../components/ChoiceChip';
import { Typography } from '../../components/Typography';
import type { Formats } from '../../domain/formats';
import type { LineChange } from '../../domain/lines/correctLine';
import { formatAmount } from '../../domain/lines/formatAmount';
import type { ParsedLine } from '../../domain/lines/parsedLine';
import { useFormats } from '../../hooks/useFormats';

interface Question {
  text: string;
  choices: { label: string; change: LineChange }[];
}

/** Asks about the food first, since the likely amounts depend on it. */
function getQuestion({ unsure, ingredient, quantity }: ParsedLine, formats: Formats): Question {
  if (unsure.food || !ingredient) {
    const choices = (unsure.food ?? []).map(food => ({
      label: food.name,
      change: { ingredient: food },
    }));
    return { text: choices.length > 0 ? 'Which food is it?' : 'No food by that name yet', choices };
  }
  const amounts =
    unsure.amount ?? (unsure.unit ?? []).map(unit => ({ quantity: quantity ?? 1, unit }));
  return {
    text: `${ingredient.name}: how much?`,
    choices: amounts.map(amount => ({ label: formatAmount(amount, formats), change: amount })),
  };
}

interface LineChoicesProps {
  line: ParsedLine;
  onChoose: (change: LineChange) => void;
  onEnterKcal: () => void;
}

export function LineChoices({ line, onChoose, onEnterKcal }: LineChoicesProps): ReactElement {
  const { text, choices } = getQuestion(line, useFormats());
  return (
    <Card isFlush isTinted className="pb-2 pt-3">
      <Typography variant="secondaryBold">{text}</Typography>
      <View className="flex-row flex-wrap gap-x-2">
        {choices.map(({ label, change }, index) => (
          <ChoiceChip key={index} label={label} onPress={() => onChoose(change)} />
        ))}
        {line.unsure.food && <ChoiceChip label="Enter its kcal instead" onPress={onEnterKcal} />}
      </View>
    </Card>
  );
}
