import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '../components/Touchable';
import { Typography } from '../components/Typography';
import { usePalette } from '../theme/colors';
import { elevation } from '../theme/elevation';
import { TAB_BAR_HEIGHT, useBottomInset } from '../theme/layout';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import { BottomFade } from './BottomFade';

const ICON_SIZE = 21;

/** Floats over the tabs' content, which leaves room with `useTabBarClearance`. */
export function BottomBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const palette = usePalette();
  const bottom = useBottomInset();

  return (
    <>
      <BottomFade height={bottom + TAB_BAR_HEIGHT} />
      <View
        role="tablist"
        className="absolute inset-x-page flex-row rounded-full border border-border bg-surface p-1.5"
        style={[elevation.floating, { bottom, height: TAB_BAR_HEIGHT }]}
      >
        {state.routes.map((route, index) => {
          const isFocused = index === state.index;
          const color = isFocused ? 'on-primary' : 'foreground-muted';

          function selectTab(): void {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isFocused && !event.defaultPrevented) {
              navigation.navigate(route.name, route.params);
            }
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              label={route.name}
              aria-selected={isFocused}
              onPress={selectTab}
              className={clsx(
                'flex-1 items-center justify-center rounded-full',
                isFocused && 'bg-primary',
              )}
            >
              {descriptors[route.key]?.options.tabBarIcon?.({
                focused: isFocused,
                color: palette[color],
                size: ICON_SIZE,
              })}
              <Typography
                variant="captionStrong"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {route.name}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}
