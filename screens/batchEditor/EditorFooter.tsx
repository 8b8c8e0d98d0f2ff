import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FooterPanel } from '../../components/FooterPanel';
import { MedicalNotice } from '../../components/MedicalNotice';
import { NutritionSummary } from '../../components/NutritionSummary';
import { Typography } from '../../components/Typography';
import { useIsSpaceLimited } from '../../components/useIsSpaceLimited';
import { isResolvedLine } from '../../domain/draft/draftLine';
import { getDraftYield } from '../../domain/draft/draftYield';
import { pluralizeNoun } from '../../domain/formats';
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
  const isCompact = useIsSpaceLimited();
  const resolvedLines = draft.lines.filter(isResolvedLine);
  const flaggedCount = draft.lines.length - resolvedLines.length;
  const totals = sumLineNutrients(resolvedLines);
  const yieldKatori = getDraftYield(draft, context);
  const nutrients = scaleNutrients(totals, 1 / (yieldKatori ?? 1));
  const caption =
    yieldKatori === null
      ? 'in the pot'
      : `a ${draft.portionUnit} · ${formatInteger(totals.kcal)} in the pot`;

  return (
    <FooterPanel>
      {flaggedCount > 0 && (
        <Typography variant="captionBold" color="warning" className="-mb-1">
          {`${flaggedCount} ${pluralizeNoun(flaggedCount, 'ingredient')} not counted yet`}
        </Typography>
      )}
      {!isCompact && <NutritionSummary nutrients={nutrients} caption={caption} />}
      <View className="flex-row items-center gap-3">
        {isCompact && (
          <View accessible className="flex-1">
            <Typography variant="heading">{`${formatInteger(nutrients.kcal)} kcal`}</Typography>
            <Typography variant="caption" color="foreground-muted">
              {caption}
            </Typography>
          </View>
        )}
        <Button label={saveLabel} isPending={isSaving} onPress={onSave} className="flex-1" />
      </View>
      <MedicalNotice />
    </FooterPanel>
  );
}
