import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { DividedList } from '../../components/DividedList';
import { KcalAmount } from '../../components/KcalAmount';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Typography } from '../../components/Typography';
import type { Batch } from '../../domain/entities/batch';
import { formatLineAmount } from '../../domain/lines/formatAmount';
import { getLineNutrients } from '../../domain/nutrition';
import { useFormats } from '../../hooks/useFormats';

export function BatchIngredients({ batch }: { batch: Batch }): ReactElement {
  const navigation = useNavigation();
  const formats = useFormats();
  const openEditor = (): void => navigation.navigate('BatchEditor', { batchId: batch.id });

  return (
    <>
      <Section title="Ingredients" action={{ label: 'Edit', onPress: openEditor }}>
        <DividedList>
          {batch.lines.map(line => (
            <ListRow
              key={line.id}
              title={line.name}
              subtitle={formatLineAmount(line, formats)}
              trailing={<KcalAmount kcal={getLineNutrients(line).kcal} />}
            />
          ))}
        </DividedList>
      </Section>
      {batch.note !== null && (
        <Section title="Note">
          <Card>
            <Typography selectable>{batch.note}</Typography>
          </Card>
        </Section>
      )}
    </>
  );
}
