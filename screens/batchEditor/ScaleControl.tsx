import type { ReactElement } from 'react';

import { SegmentedControl } from '../../components/SegmentedControl';
import { scaleDraft, scaleFactors } from '../../domain/draft/draftYield';
import type { DraftProps } from './useBatchDraft';

const FACTOR_LABELS = { 0.5: 'Half', 1: 'Same', 1.5: '1½ times', 2: 'Double' };
const OPTIONS = scaleFactors.map(value => ({ value, label: FACTOR_LABELS[value] }));

export function ScaleControl({ state, context }: DraftProps): ReactElement | null {
  const { scale } = state.draft;
  return (
    scale && (
      <SegmentedControl<number>
        label="How much to cook"
        options={OPTIONS}
        value={scale.factor}
        onChange={factor => state.setDraft(draft => scaleDraft(draft, factor, context))}
      />
    )
  );
}
