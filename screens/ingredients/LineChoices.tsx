import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceChip } from '../../components/ChoiceChip';
import { Typography } from '../../components/Typography';
import type { LineChange } from '../../domain/lines/correctLine';
import { getLineQuestion } from '../../domain/lines/lineQuestion';
import type { ParseContext, ParsedLine } from '../../domain/lines/parsedLine';
import { useFormats } from '../../hooks/useFormats';

interface LineChoicesProps {
  line: ParsedLine;
  context: ParseContext;
  onChange: (change: LineChange) => void;
  onSearch: () => void;
  onEditAmount: () => void;
}

/** Asks about the first unsure part of a flagged line, with the likely answers one tap away. */
export function LineChoices({
  line,
  context,
  onChange,
  onSearch,
  onEditAmount,
}: LineChoicesProps): ReactElement {
  const { subject, text, choices } = getLineQuestion(line, context, useFormats());

  return (
    <View>
      <Typography variant="secondaryStrong" color="warning">
        {text}
      </Typography>
      <View className="flex-row flex-wrap gap-x-2">
        {choices.map(({ label, change }, index) => (
          <ChoiceChip key={index} label={label} onPress={() => onChange(change)} />
        ))}
        {subject === 'food' ? (
          <ChoiceChip label="Search…" onPress={onSearch} />
        ) : (
          <ChoiceChip label="Other…" accessibilityLabel="Other amount" onPress={onEditAmount} />
        )}
      </View>
    </View>
  );
}
