import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';

import { DividedList } from '../../components/DividedList';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';

export function AboutSection(): ReactElement {
  return (
    <Section title="About">
      <DividedList>
        <ListRow
          title="Figures are estimates"
          subtitle="They vary with your ingredients and how you cook. Ask a doctor or dietitian before changing a diet."
          leading={<IconTile icon={HeartPulse} />}
        />
      </DividedList>
    </Section>
  );
}
