import { getDayKey } from '../../domain/days';
import { useSessionState } from '../../hooks/useAccount';
import { useFormats } from '../../hooks/useFormats';
import { usePlusStatus } from '../../hooks/usePlus';
import { useTodayKey } from '../../hooks/useTodayKey';

/** Returns "Active until Monday, 10 January 2028", or "Not active". */
export function useValidityText(): string {
  const validUntil = useSessionState(state => state.entitlement.validUntil);
  const { formatLongDate } = useFormats();
  const todayKey = useTodayKey();
  return usePlusStatus() === 'active' && validUntil !== null
    ? `Active until ${formatLongDate(getDayKey(validUntil), todayKey)}`
    : 'Not active';
}
