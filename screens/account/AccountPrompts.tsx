import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { useIsAnySheetOpen } from '../../components/openSheets';
import { useSessionState } from '../../hooks/account/useAccount';
import { useSyncStatus } from '../../hooks/account/useBackup';
import { useClearUpgradePrompt } from '../../hooks/account/usePlus';
import type { StackRoutes } from '../../navigation/routes';
import { MergeSheet } from '../backup/MergeSheet';
import { NoticeSheet } from './NoticeSheet';

/** The screens on which a question interrupts no entry into the ledger. */
const PROMPT_ROUTES: string[] = [
  'Tabs',
  'Welcome',
  'RestoreBackup',
  'Backup',
  'Upgrade',
  'DeleteAccount',
  'Export',
] satisfies (keyof StackRoutes)[];

/** Renders `children` from the first moment that `isReady` is true. */
function Deferred({ isReady, children }: { isReady: boolean; children: ReactNode }): ReactNode {
  const [hasBeenReady, setHasBeenReady] = useState(isReady);
  if (isReady && !hasBeenReady) {
    setHasBeenReady(true);
  }
  return hasBeenReady ? children : null;
}

/** Asks once. After "later", the Backup screen offers the question again. */
function MergePrompt(): ReactElement {
  const [isOpen, setIsOpen] = useState(true);
  return <MergeSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />;
}

/** Shows what the account needs from the user, but never over a form or another sheet. */
export function AccountPrompts({ routeName }: { routeName: string | undefined }): ReactElement {
  const navigation = useNavigation();
  const notice = useSessionState(state => state.notice);
  const isUpgradePromptPending = useSessionState(state => state.isUpgradePromptPending);
  const { mergeQuestion } = useSyncStatus();
  const { mutate: clearUpgradePrompt } = useClearUpgradePrompt();
  const isIdle = !useIsAnySheetOpen() && PROMPT_ROUTES.includes(routeName ?? '');

  useEffect(() => {
    if (isUpgradePromptPending && routeName === 'Upgrade') {
      clearUpgradePrompt();
    } else if (isUpgradePromptPending && routeName === 'Tabs' && isIdle) {
      navigation.navigate('Upgrade');
    }
  }, [clearUpgradePrompt, isIdle, isUpgradePromptPending, navigation, routeName]);

  return (
    <>
      {notice && (
        <Deferred isReady={isIdle}>
          <NoticeSheet notice={notice} />
        </Deferred>
      )}
      {mergeQuestion && !notice && (
        <Deferred isReady={isIdle}>
          <MergePrompt />
        </Deferred>
      )}
    </>
  );
}
