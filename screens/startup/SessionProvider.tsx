import { type ReactElement, type ReactNode, useEffect } from 'react';

import { SessionContext } from '../../contexts/SessionContext';
import { useForegroundEffect } from '../../hooks/device/useForegroundEffect';
import type { Session } from '../../services/session/session';
import { EraseGate } from './EraseGate';

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

export function SessionProvider({ session, children }: SessionProviderProps): ReactElement {
  useEffect(() => session.start(), [session]);
  useForegroundEffect(() => session.handleForeground());
  return (
    <SessionContext value={session}>
      <EraseGate>{children}</EraseGate>
    </SessionContext>
  );
}
