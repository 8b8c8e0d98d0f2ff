import { StyleSheet } from 'react-native';

import tokens from './tokens.json';

const { fonts, typeScale } = tokens;

/** The cap on font scaling for text inside a fixed shape, such as a ring or the tab bar. */
export const COMPACT_FONT_SCALE = 1.3;

/** The field around an input draws the focus indicator. */
const inputReset = { outlineStyle: 'solid', outlineWidth: 0 } as const;

/** These set no line height, because iOS misaligns a single-line input that has one. */
export const inputTextStyles = StyleSheet.create({
  display: { ...inputReset, fontFamily: fonts['serif-bold'], fontSize: typeScale.display.fontSize },
  figure: { ...inputReset, fontFamily: fonts['serif-bold'], fontSize: typeScale.figure.fontSize },
  heading: { ...inputReset, fontFamily: fonts['serif-bold'], fontSize: typeScale.heading.fontSize },
  body: { ...inputReset, fontFamily: fonts['sans-medium'], fontSize: typeScale.body.fontSize },
});
