import { useColorScheme } from 'react-native';

import type { NutrientName } from '../domain/nutrition';
import tokens from './tokens.json';

export type Palette = typeof tokens.colors.light;
export type ColorName = keyof Palette;

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

/** For props that take a colour value instead of a class: icons, SVG and third-party controls. */
export function usePalette(): Palette {
  return useIsDarkTheme() ? tokens.colors.dark : tokens.colors.light;
}

export function getAvatarColor(sortOrder: number): string {
  const { avatarColors, colors } = tokens;
  return avatarColors[sortOrder % avatarColors.length] ?? colors.light.primary;
}

export function getNutrientColor(nutrient: NutrientName): ColorName {
  return nutrient === 'kcal' ? 'primary' : nutrient;
}
