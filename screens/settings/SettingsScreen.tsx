import type { ReactElement } from 'react';

import { MedicalNotice } from '../../components/MedicalNotice';
import { Screen } from '../../components/Screen';
import { TabTitle } from '../../components/TabTitle';
import { AboutSection } from './AboutSection';
import { HouseholdSection } from './HouseholdSection';
import { KitchenSection } from './KitchenSection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen hasTabBar header={<TabTitle title="Settings" />}>
      <HouseholdSection />
      <KitchenSection />
      <AboutSection />
      <MedicalNotice />
    </Screen>
  );
}
