import type { DayKey } from '../../domain/days';

export interface LedgerView {
  /** Undefined shows everyone, and null shows visitors. */
  memberId: string | null | undefined;
  /** Null while the search field is closed. */
  dishQuery: string | null;
  /** The date that the user jumped to. */
  lastDayKey: DayKey | null;
}

export interface LedgerViewProps {
  view: LedgerView;
  onChange: (changes: Partial<LedgerView>) => void;
}

export const UNFILTERED_VIEW: LedgerView = {
  memberId: undefined,
  dishQuery: null,
  lastDayKey: null,
};
