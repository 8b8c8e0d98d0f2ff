import { StyleSheet, useWindowDimensions } from 'react-native';

import tokens from './tokens.json';

const { fonts, typeScale } = tokens;

/** The cap on font scaling for text in a fixed shape or a pinned bar, such as the tab bar. */
export const COMPACT_FONT_SCALE = 1.3;

/** Whether the system font size is so large that side-by-side layouts need to make room. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
}

/** The field around an input draws the focus indicator. */
const inputReset = { outlineStyle: 'solid', outlineWidth: 0 } as const;

/** These set no line height, because iOS misaligns a single-line input that has one. */
export const inputTextStyles = StyleSheet.create({
  display: { ...inputReset, fontFamily: fonts['serif-bold'], fontSize: typeScale.display.fontSize },
  figure: { ...inputReset, fontFamily: fonts['serif-bold'], fontSize: typeScale.figure.fontSize },
  heading: { ...inputReset, fontFamily: fonts['serif-bold'], fontSize: typeScale.heading.fontSize },
  body: { ...inputReset, fontFamily: fonts['sans-medium'], fontSize: typeScale.body.fontSize },
});
