import type { ReactElement } from 'react';

import { DividedList } from '../../components/DividedList';
import { Section } from '../../components/Section';
import { ExportRow } from '../export/ExportRow';

export function DataSection(): ReactElement {
  return (
    <Section title="Your data">
      <DividedList>
        <ExportRow />
      </DividedList>
    </Section>
  );
}
