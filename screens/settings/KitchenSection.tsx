import type { ReactElement } from 'react';

import { DividedList } from '../../components/DividedList';
import { Section } from '../../components/Section';
import { useSettings } from '../../hooks/useSettings';
import { useUpdateSettings } from '../../hooks/useSettingsMutations';
import { RemindersRow } from '../reminders/RemindersRow';
import { IngredientsRow } from '../ingredients/IngredientsRow';
import { KatoriSizeRow } from './KatoriSizeRow';
import { RegionRow } from './RegionRow';

export function KitchenSection(): ReactElement {
  const settings = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();

  return (
    <Section title="Kitchen">
      <DividedList>
        <KatoriSizeRow />
        <RegionRow region={settings.region} onChange={region => updateSettings({ region })} />
        <RemindersRow />
        <IngredientsRow />
      </DividedList>
    </Section>
  );
}
