import { StyleSheet } from 'react-native';

/** Styles instead of classes: NativeWind turns `shadow-*` into Android's untinted elevation. */
export const elevation = StyleSheet.create({
  raised: { boxShadow: '0 2px 10px rgba(60, 35, 15, 0.05)' },
  floating: { boxShadow: '0 6px 24px rgba(30, 18, 8, 0.16)' },
  pinned: { boxShadow: '0 -4px 20px rgba(30, 18, 8, 0.08)' },
});
