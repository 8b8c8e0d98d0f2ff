import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { Typography } from '../../components/Typography';
import { usePlusStatus } from '../../hooks/account/usePlus';
import { BenefitList } from './BenefitList';
import { DishTrio } from './DishTrio';
import { UpgradeFooter } from './UpgradeFooter';

/** In a shorter window, the artwork would push the benefits under the footer. */
const MIN_HEIGHT_FOR_ARTWORK = 760;

const OFFER = { title: 'Room for the whole household', subtitle: 'Degchi Plus' };

const TEXTS = {
  none: OFFER,
  pending: OFFER,
  active: { title: 'You have Degchi Plus', subtitle: 'Thank you for cooking with us.' },
  expired: {
    title: 'Your Plus has ended',
    subtitle: 'Backup is paused. Your ledger and all its members stay on this phone.',
  },
};

export function UpgradeScreen(): ReactElement {
  const status = usePlusStatus();
  const { height } = useWindowDimensions();

  return (
    <Screen header={<TitleBar exit="close" />} footer={<UpgradeFooter />}>
      {height >= MIN_HEIGHT_FOR_ARTWORK && <DishTrio />}
      <View className="max-w-80 gap-1.5 self-center pb-1">
        <Typography role="heading" variant="title" className="text-center">
          {TEXTS[status].title}
        </Typography>
        <Typography color="foreground-muted" className="text-center">
          {TEXTS[status].subtitle}
        </Typography>
      </View>
      <BenefitList isActive={status === 'active'} />
    </Screen>
  );
}
