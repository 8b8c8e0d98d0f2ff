import { useNavigation } from '@react-navigation/native';
import Soup from 'lucide-react-native/icons/soup';
import type { ReactElement } from 'react';

import { DividedList } from '../../components/DividedList';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { ServingRow } from '../../components/ServingRow';
import type { ServingWithDish } from '../../domain/entities/serving';

interface ServingSectionProps {
  servings: ServingWithDish[];
  isToday: boolean;
}

export function ServingSection({ servings, isToday }: ServingSectionProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Section title={isToday ? 'Eaten today' : 'Eaten that day'}>
      <DividedList>
        {servings.length === 0 && (
          <ListRow
            title={isToday ? 'Nothing served yet' : 'Nothing served'}
            subtitle="Servings you log appear here."
            leading={<IconTile icon={Soup} size="regular" />}
          />
        )}
        {servings.map(serving => (
          <ServingRow
            key={serving.id}
            serving={serving}
            onPress={() => navigation.navigate('ServingDetail', { servingId: serving.id })}
          />
        ))}
      </DividedList>
    </Section>
  );
}
