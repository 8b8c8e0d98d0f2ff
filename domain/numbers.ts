import { z } from 'zod';

const DEVANAGARI_ZERO = 0x0966;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Groups of three, or the Indian groups of two before the last three. */
const COMMA_GROUPED = /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d+)?$/;
const POINT_GROUPED = /^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;
const SPACE_GROUPED = /^[1-9]\d{0,2}([\s'’]\d{3})+([.,]\d+)?$/;

export function toAsciiDigits(text: string): string {
  return text.replace(/[०-९]/g, digit => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

function isGroupSeparator(separator: string, locale: string): boolean {
  return (1_000_000).toLocaleString(locale).includes(separator);
}

function removeGrouping(text: string, locale: string): string {
  // "1,000" and "1.000" are also valid decimals, so only the locale can decide those.
  const isAmbiguous = DECIMAL.test(text);
  if (COMMA_GROUPED.test(text) && (!isAmbiguous || isGroupSeparator(',', locale))) {
    return text.replace(/,/g, '');
  }
  if (POINT_GROUPED.test(text) && (!isAmbiguous || isGroupSeparator('.', locale))) {
    return text.replace(/\./g, '');
  }
  return SPACE_GROUPED.test(text) ? text.replace(/[\s'’]/g, '') : text;
}

/** Parses a non-negative number with either decimal separator. Returns null for any other text. */
export function parseNumber(text: string, locale: string): number | null {
  const decimalText = removeGrouping(toAsciiDigits(text.trim()), locale);
  const value = Number(decimalText.replace(',', '.'));
  return DECIMAL.test(decimalText) && Number.isFinite(value) ? value : null;
}

interface NumberFieldOptions {
  locale: string;
  min?: number;
  max: number;
  isInteger?: boolean;
  /** The value of an empty field. Without it, an empty field is an error. */
  blankValue?: number;
}

/** Builds the schema of a form field that holds a typed number. Users see its messages. */
export function createNumberField({
  locale,
  min = 0,
  max,
  isInteger = false,
  blankValue,
}: NumberFieldOptions): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const rejectInput = (message: string): never => {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    };
    if (text.trim() === '') {
      return blankValue ?? rejectInput('Enter a number.');
    }
    const value = parseNumber(text, locale);
    if (value === null || value < min || value > max) {
      const range = `${min.toLocaleString(locale)} to ${max.toLocaleString(locale)}`;
      return rejectInput(`Enter a number from ${range}.`);
    }
    return isInteger && !Number.isInteger(value) ? rejectInput('Enter a whole number.') : value;
  });
}
