import type { ReactElement } from 'react';

import { MedicalNotice } from '../../components/MedicalNotice';
import { Screen } from '../../components/Screen';
import { TabTitle } from '../../components/TabTitle';
import { AccountSection } from '../account/AccountSection';
import { PlusCard } from '../backup/PlusCard';
import { AboutSection } from './AboutSection';
import { DataSection } from './DataSection';
import { HouseholdSection } from './HouseholdSection';
import { KitchenSection } from './KitchenSection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen hasTabBar header={<TabTitle title="Settings" />}>
      <PlusCard />
      <HouseholdSection />
      <KitchenSection />
      <DataSection />
      <AccountSection />
      <AboutSection />
      <MedicalNotice />
    </Screen>
  );
}
