import CookingPot from 'lucide-react-native/icons/cooking-pot';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { DividedList } from '../../components/DividedList';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { sumDishKatoris, VISITORS_KEY } from '../../domain/meals/mealDraft';
import { useActiveMembers } from '../../hooks/ledger/useMembers';
import { useIsLargeText } from '../../theme/typography';
import { MemberCountRow } from './MemberCountRow';
import type { MealDraft } from './useMealDraft';

/** In large text, a longer name would push the members out of view. Its tile still shows it. */
const MAX_TITLE_NAME_LENGTH = 24;

export function DishCounts({ draft }: { draft: MealDraft }): ReactElement {
  const members = useActiveMembers();
  const isLargeText = useIsLargeText();
  const dish = draft.focusedDish;
  if (!dish) {
    return (
      <Card isFlush className="py-1.5">
        <ListRow
          title="Which pots were served?"
          titleVariant="itemTitle"
          subtitle="Tap each one. Everyone’s portions are filled in from the last time."
          leading={<IconTile icon={CookingPot} tone="primary" size="regular" />}
        />
      </Card>
    );
  }

  const { dishName } = dish.batch;
  const isNameTooLong = isLargeText && dishName.length > MAX_TITLE_NAME_LENGTH;
  const action =
    sumDishKatoris(dish) > 0
      ? { label: 'Clear', onPress: draft.clearCounts }
      : { label: 'As usual', onPress: draft.fillUsualCounts };
  return (
    <Section title={`Who had ${isNameTooLong ? 'this' : dishName}?`} action={action}>
      <DividedList key={dish.batch.id}>
        {[...members, null].map(member => {
          const memberKey = member?.id ?? VISITORS_KEY;
          const { [memberKey]: count = 0 } = dish.counts;
          return (
            <MemberCountRow
              key={memberKey}
              member={member}
              batch={dish.batch}
              count={count}
              onChange={nextCount => draft.setCount(memberKey, nextCount)}
            />
          );
        })}
      </DividedList>
    </Section>
  );
}
