import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** A row of chips or tiles inside the page margins that scrolls out to the screen's edges. */
export function HorizontalScroller({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-page shrink-0 grow-0"
      contentContainerClassName="gap-2 px-page"
    >
      {children}
    </ScrollView>
  );
}
