import { type ComponentRef, type RefObject, useRef, useState } from 'react';
import { type ScrollView, type ScrollViewProps, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import tokens from '../../theme/tokens.json';

const CARD_GAP = 10;
/** Narrows the cards so that the edge of the next one shows. */
const NEXT_CARD_PEEK = 16;

export interface MemberPager {
  selectedIndex: number;
  cardWidth: number;
  selectMember: (index: number) => void;
  scrollViewRef: RefObject<ComponentRef<typeof ScrollView> | null>;
  scrollViewProps: ScrollViewProps;
}

/** Keeps the avatars and the row of cards on the same member. */
export function useMemberPager(memberCount: number): MemberPager {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isMotionReduced = useReducedMotion();
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const contentWidth = useWindowDimensions().width - 2 * tokens.sizes.page;
  const cardWidth = memberCount > 1 ? contentWidth - NEXT_CARD_PEEK : contentWidth;
  const pageWidth = cardWidth + CARD_GAP;

  return {
    selectedIndex: Math.max(Math.min(scrolledIndex, memberCount - 1), 0),
    cardWidth,
    selectMember: index =>
      scrollViewRef.current?.scrollTo({ x: index * pageWidth, animated: !isMotionReduced }),
    scrollViewRef,
    scrollViewProps: {
      horizontal: true,
      showsHorizontalScrollIndicator: false,
      snapToInterval: pageWidth,
      decelerationRate: 'fast',
      scrollEventThrottle: 32,
      contentContainerStyle: {
        gap: CARD_GAP,
        paddingHorizontal: tokens.sizes.page,
        paddingVertical: CARD_GAP,
      },
      onScroll: event =>
        setScrolledIndex(Math.round(event.nativeEvent.contentOffset.x / pageWidth)),
    },
  };
}
