import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { DishArtwork } from '../../components/artwork/DishArtwork';
import { Card } from '../../components/Card';
import { Typography } from '../../components/Typography';
import { DEFAULT_KATORI_ML, getRegionLocale } from '../../domain/entities/settings';
import { createFormats } from '../../domain/formats';
import { getUnitMl } from '../../domain/units';
import { useTodayKey } from '../../hooks/device/useTodayKey';

/** Shows what the choice of `region` changes. */
export function RegionPreview({ region }: { region: string }): ReactElement {
  const todayKey = useTodayKey();
  const formats = useMemo(() => createFormats(getRegionLocale(region)), [region]);
  const examples = [
    { label: 'one cup', text: `${getUnitMl('cup', { region, katoriMl: DEFAULT_KATORI_ML })} ml` },
    { label: 'today', text: formats.formatShortDate(todayKey) },
    { label: 'katoris', text: formats.formatDecimal(1.5) },
  ];

  return (
    <Card className="gap-4 py-6">
      <View className="flex-row items-center justify-center gap-1">
        <DishArtwork kind="bread" size={76} />
        <DishArtwork kind="sabzi" size={124} />
        <DishArtwork kind="cup" size={76} />
      </View>
      <View className="flex-row flex-wrap justify-around gap-3">
        {examples.map(({ label, text }) => (
          <View key={label} accessible className="min-w-20 items-center">
            <Typography variant="heading">{text}</Typography>
            <Typography variant="caption" color="foreground-muted">
              {label}
            </Typography>
          </View>
        ))}
      </View>
    </Card>
  );
}
