import type { ReactElement } from 'react';

import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import type { Formats } from '../../domain/formats';
import { formatGrams } from '../../domain/lines/formatAmount';
import type { ParsedLine } from '../../domain/lines/parsedLine';
import { useFormats } from '../../hooks/useFormats';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

function describeReading({ ingredient, grams, unsure }: ParsedLine, formats: Formats): string {
  if (!ingredient) {
    return 'Which food?';
  }
  if (unsure.food) {
    return `${ingredient.name}?`;
  }
  if (grams === null || unsure.unit || unsure.amount) {
    return `${ingredient.name} · how much?`;
  }
  return `${ingredient.name} · ${grams === 0 ? 'to taste' : formatGrams(grams, formats)}`;
}

interface LineReadingProps {
  /** More than one for text such as "2 onions, 3 tomatoes". */
  lines: ParsedLine[];
  onPress: () => void;
}

/** Shows what the typed text was understood as. A press adds it, like the return key. */
export function LineReading({ lines, onPress }: LineReadingProps): ReactElement {
  const formats = useFormats();
  const [firstLine] = lines;
  const text =
    firstLine && lines.length === 1
      ? describeReading(firstLine, formats)
      : `${lines.length} ingredients`;

  return (
    <Touchable label={`Add ${text}`} onPress={onPress} className="max-w-32 justify-center pr-2.5">
      <Typography
        variant="caption"
        color={lines.some(line => line.needsReview) ? 'warning' : 'foreground-muted'}
        numberOfLines={3}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="text-right"
      >
        {text}
      </Typography>
    </Touchable>
  );
}
