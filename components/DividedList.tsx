import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

export function RowSeparator(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** A card with a line between its children. */
export function DividedList({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isFlush>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowSeparator />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
