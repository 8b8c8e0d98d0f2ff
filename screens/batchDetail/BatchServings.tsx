import { useNavigation } from '@react-navigation/native';
import Soup from 'lucide-react-native/icons/soup';
import type { ReactElement } from 'react';

import { DividedList } from '../../components/DividedList';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { Section } from '../../components/Section';
import { ServingRow } from '../../components/ServingRow';
import type { Batch } from '../../domain/entities/batch';
import { useTodayKey } from '../../hooks/device/useTodayKey';
import { useBatchServings } from '../../hooks/ledger/useServings';

export function BatchServings({ batch }: { batch: Batch }): ReactElement {
  const navigation = useNavigation();
  const todayKey = useTodayKey();
  const isOpen = batch.status === 'open';

  return (
    <Section title="Served">
      <QueryContent query={useBatchServings(batch.id)}>
        {servings => (
          <DividedList>
            {servings.length === 0 && (
              <ListRow
                title={isOpen ? 'No one has had any yet' : 'No servings were logged'}
                subtitle={
                  isOpen ? 'Log a serving when someone does.' : 'Reopen the pot to log one.'
                }
                leading={<IconTile icon={Soup} />}
              />
            )}
            {servings.map(serving => (
              <ServingRow
                key={serving.id}
                serving={serving}
                titleField="member"
                todayKey={todayKey}
                onPress={() => navigation.navigate('ServingDetail', { servingId: serving.id })}
              />
            ))}
          </DividedList>
        )}
      </QueryContent>
    </Section>
  );
}
