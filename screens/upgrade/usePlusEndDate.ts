import { getDayKey } from '../../domain/days';
import { useSessionState } from '../../hooks/account/useAccount';
import { useTodayKey } from '../../hooks/device/useTodayKey';
import { useFormats } from '../../hooks/useFormats';

/** Returns the end of the paid period, such as "Monday, 10 January 2028". */
export function usePlusEndDate(): string | null {
  const validUntil = useSessionState(state => state.entitlement.validUntil);
  const { formatLongDate } = useFormats();
  const todayKey = useTodayKey();
  return validUntil === null ? null : formatLongDate(getDayKey(validUntil), todayKey);
}
