import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { type ReactElement, useState } from 'react';

import { NoticeBanner } from '../../components/NoticeBanner';
import { showUndoToast } from '../../components/toast';
import type { DraftState } from './useBatchDraft';

interface RestoredDraftBannerProps {
  state: DraftState;
  isEditing: boolean;
}

export function RestoredDraftBanner({
  state,
  isEditing,
}: RestoredDraftBannerProps): ReactElement | null {
  const { draft, initialDraft, setDraft } = state;
  const [isCleared, setIsCleared] = useState(false);
  const requestedDish = isEditing ? '' : initialDraft.dishName;

  function clearDraft(): void {
    const undoClear = (): void => {
      setDraft(draft);
      setIsCleared(false);
    };
    setDraft(initialDraft);
    setIsCleared(true);
    showUndoToast('Draft cleared', undoClear);
  }

  if (isCleared) {
    return null;
  }
  return (
    <NoticeBanner
      tone="neutral"
      icon={History}
      message={
        requestedDish
          ? `You hadn’t saved this pot. Finish it, or start over with ${requestedDish}.`
          : 'Picked up where you left off.'
      }
      action={{ label: 'Start over', onPress: clearDraft }}
    />
  );
}
