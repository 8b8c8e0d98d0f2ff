import { createFormats, type Formats } from '../domain/formats';
import { useSettings } from './ledger/useSettings';

/** Creating `Intl` formatters is slow, so all components share one set for each locale. */
const formatsByLocale: Record<string, Formats> = {};

export function useFormats(): Formats {
  const { locale } = useSettings();
  return getFormats(locale);
}

function getFormats(locale: string): Formats {
  formatsByLocale[locale] ??= createFormats(locale);
  return formatsByLocale[locale];
}
