import type { ReactElement } from 'react';

import { MedicalNotice } from '../../components/MedicalNotice';
import { Screen } from '../../components/Screen';
import { TabTitle } from '../../components/TabTitle';
import { AboutSection } from './AboutSection';
import { DataSection } from './DataSection';
import { HouseholdSection } from './HouseholdSection';
import { KitchenSection } from './KitchenSection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen hasTabBar header={<TabTitle title="Settings" />}>
      <HouseholdSection />
      <KitchenSection />
      <DataSection />
      <AboutSection />
      <MedicalNotice />
    </Screen>
  );
}
