import { memo, type ReactElement } from 'react';

import { KcalAmount } from '../../components/KcalAmount';
import { ListRow } from '../../components/ListRow';
import type { ResolvedLine } from '../../domain/draft/draftLine';
import { formatLineAmount } from '../../domain/lines/formatAmount';
import type { ParseContext } from '../../domain/lines/parsedLine';
import { getLineNutrients } from '../../domain/nutrition';
import { useFormats } from '../../hooks/useFormats';
import type { LineActions } from './useLineActions';

interface ResolvedLineRowProps {
  line: ResolvedLine;
  context: ParseContext;
  actions: LineActions;
}

export const ResolvedLineRow = memo(function ResolvedLineRowView({
  line,
  context,
  actions,
}: ResolvedLineRowProps): ReactElement {
  const formats = useFormats();
  const { kcal } = getLineNutrients(line);
  const isApproximate = context.index.findOption(line.ingredientId)?.ingredient.isApproximate;
  const subtitle = formatLineAmount(line, formats) + (isApproximate ? ' · approximate' : '');

  return (
    <ListRow
      title={line.name}
      subtitle={subtitle}
      trailing={<KcalAmount kcal={kcal} />}
      accessibilityLabel={`${line.name}, ${subtitle}, ${formats.formatInteger(kcal)} kcal`}
      onPress={() => actions.openEditor(line)}
    />
  );
});
