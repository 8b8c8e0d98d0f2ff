import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface UnsavedChangesGuard {
  isAsking: boolean;
  /** Call it after a save, before navigating away, so that the screen closes without asking. */
  allowExit: () => void;
  /** Goes back without asking. */
  closeScreen: () => void;
  confirmExit: () => void;
  cancelExit: () => void;
}

/** Holds back the back button, gesture or navigation call. Pass the result to `UnsavedChangesSheet`. */
export function useUnsavedChangesGuard(hasChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isExitAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function allowExit(): void {
    isExitAllowed.current = true;
  }

  return {
    isAsking: blockedAction !== null,
    allowExit,
    closeScreen: () => {
      allowExit();
      navigation.goBack();
    },
    confirmExit: () => {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    cancelExit: () => setBlockedAction(null),
  };
}
