import { clsx } from 'clsx';
import { type ComponentRef, type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MemberAvatar } from '../../components/MemberAvatar';
import { ProgressRing } from '../../components/ProgressRing';
import { Touchable } from '../../components/Touchable';
import type { MemberIntake } from '../../domain/ledger/memberIntake';
import tokens from '../../theme/tokens.json';

const ITEM_WIDTH = tokens.sizes.touch;

interface MemberSwitcherProps {
  intakes: MemberIntake[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Each member's avatar inside their kcal progress. It scrolls when the household does not fit. */
export function MemberSwitcher({
  intakes,
  selectedIndex,
  onSelect,
}: MemberSwitcherProps): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    // Leaves the previous member and part of another in view, which shows that the row scrolls.
    const x = Math.max(selectedIndex - 1.5, 0) * ITEM_WIDTH;
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [isMotionReduced, selectedIndex]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label="Member"
      className="-mr-page min-w-28 flex-1"
      contentContainerClassName="grow justify-end pr-page"
    >
      {intakes.map(({ member, nutrients, targets }, index) => (
        <Touchable
          key={member.id}
          role="radio"
          label={member.name}
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(index)}
          className="items-center gap-1 pt-1"
        >
          <ProgressRing
            fraction={targets.kcalTarget > 0 ? nutrients.kcal / targets.kcalTarget : 0}
            size={41}
            strokeWidth={3}
            color="primary"
          >
            <MemberAvatar member={member} size="medium" />
          </ProgressRing>
          <View
            className={clsx('h-0.5 w-3.5 rounded-full', index === selectedIndex && 'bg-foreground')}
          />
        </Touchable>
      ))}
    </ScrollView>
  );
}
