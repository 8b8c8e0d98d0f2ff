import { useNavigation } from '@react-navigation/native';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyMessage } from '../../components/EmptyMessage';
import type { LedgerView } from './ledgerView';

interface EmptyLedgerProps {
  view: LedgerView;
  onReset: () => void;
}

export function EmptyLedger({ view, onReset }: EmptyLedgerProps): ReactElement {
  const navigation = useNavigation();
  const dishQuery = view.dishQuery?.trim();

  if (dishQuery || view.memberId !== undefined || view.lastDayKey) {
    return (
      <EmptyMessage
        icon={SearchX}
        title={dishQuery ? `Nothing found for “${dishQuery}”` : 'Nothing logged here'}
        message="Try another dish, person or date."
      >
        <Button label="Show everything" variant="secondary" onPress={onReset} />
      </EmptyMessage>
    );
  }
  return (
    <EmptyMessage
      title="Your ledger starts with a pot"
      message="Everything you cook and serve is kept here, day by day."
    >
      <Button
        label="Cook a pot"
        icon={CookingPot}
        onPress={() => navigation.navigate('BatchEditor')}
      />
    </EmptyMessage>
  );
}
