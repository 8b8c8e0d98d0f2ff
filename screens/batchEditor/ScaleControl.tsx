import { memo, type ReactElement } from 'react';

import { SegmentedControl } from '../../components/SegmentedControl';
import { scaleDraft, scaleFactors } from '../../domain/draft/draftYield';
import type { DraftFieldProps } from './useBatchDraft';

const FACTOR_LABELS = { 0.5: 'Half', 1: 'Same', 1.5: '1½ times', 2: 'Double' };
const OPTIONS = scaleFactors.map(value => ({ value, label: FACTOR_LABELS[value] }));

export const ScaleControl = memo(function ScaleControlView({
  scale,
  setDraft,
  context,
}: DraftFieldProps<'scale'>): ReactElement | null {
  return (
    scale && (
      <SegmentedControl<number>
        label="How much to cook"
        options={OPTIONS}
        value={scale.factor}
        onChange={factor => setDraft(draft => scaleDraft(draft, factor, context))}
      />
    )
  );
});
