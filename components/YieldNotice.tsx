import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useState } from 'react';

import type { StoredBatch } from '../domain/entities/batch';
import { NoticeBanner } from './NoticeBanner';
import type { Tone } from './tones';
import { YieldCorrectionSheet } from './YieldCorrectionSheet';

interface YieldNoticeProps {
  batch: StoredBatch;
  message: string;
  /** The yield that covers every serving, saved or not. */
  requiredYield: number;
  tone?: Tone;
}

/** Says that servings exceed a batch's yield, and offers to correct the yield. */
export function YieldNotice({
  batch,
  message,
  requiredYield,
  tone = 'danger',
}: YieldNoticeProps): ReactElement {
  const [isCorrecting, setIsCorrecting] = useState(false);
  return (
    <>
      <NoticeBanner
        message={message}
        tone={tone}
        icon={CircleAlert}
        action={{ label: 'It made more', onPress: () => setIsCorrecting(true) }}
      />
      {isCorrecting && (
        <YieldCorrectionSheet
          batch={batch}
          suggestedYield={requiredYield}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </>
  );
}
