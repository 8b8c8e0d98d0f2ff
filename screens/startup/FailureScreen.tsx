import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyMessage } from '../../components/EmptyMessage';
import { Screen } from '../../components/Screen';
import { useHideSplashScreen } from '../../hooks/device/useHideSplashScreen';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Needs neither the ledger nor the navigator, since either may be what failed. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  useHideSplashScreen();
  return (
    <Screen>
      <EmptyMessage title={title} message={message} />
      <Button label="Try again" onPress={onRetry} />
    </Screen>
  );
}
