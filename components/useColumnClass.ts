import { useIsLargeText } from '../theme/typography';

/** Sizes one column of a wrapping row: by `basisClass`, or to the whole row in large text. */
export function useColumnClass(basisClass: string): string {
  return `grow ${useIsLargeText() ? 'basis-full' : basisClass}`;
}
