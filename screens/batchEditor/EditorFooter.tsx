import { type ReactElement, useMemo } from 'react';

import { NutritionFooter } from '../../components/NutritionFooter';
import { Typography } from '../../components/Typography';
import { isFlaggedLine, isResolvedLine } from '../../domain/draft/draftLine';
import { getDraftYield } from '../../domain/draft/draftYield';
import { formatCount } from '../../domain/formats';
import { scaleNutrients, sumLineNutrients } from '../../domain/nutrition';
import { useFormats } from '../../hooks/useFormats';
import type { DraftProps } from './useBatchDraft';

interface EditorFooterProps extends DraftProps {
  saveLabel: string;
  isSaving: boolean;
  onSave: () => void;
}

/** Shows the live totals: for one portion once there is a yield, and until then for the pot. */
export function EditorFooter({
  state: { draft },
  context,
  saveLabel,
  isSaving,
  onSave,
}: EditorFooterProps): ReactElement {
  const { formatInteger } = useFormats();
  const { lines } = draft;
  const flaggedCount = lines.filter(isFlaggedLine).length;
  const yieldKatori = getDraftYield(draft, context);
  const totals = useMemo(() => sumLineNutrients(lines.filter(isResolvedLine)), [lines]);
  const nutrients = useMemo(
    () => scaleNutrients(totals, 1 / (yieldKatori ?? 1)),
    [totals, yieldKatori],
  );
  const caption =
    yieldKatori === null
      ? 'in the pot'
      : `a ${draft.portionUnit} · ${formatInteger(totals.kcal)} in the pot`;

  return (
    <NutritionFooter
      nutrients={nutrients}
      caption={caption}
      action={{ label: saveLabel, isPending: isSaving, onPress: onSave }}
    >
      {flaggedCount > 0 && (
        <Typography variant="captionBold" color="warning" className="-mb-1">
          {`${formatCount(flaggedCount, 'ingredient')} not counted yet`}
        </Typography>
      )}
    </NutritionFooter>
  );
}
