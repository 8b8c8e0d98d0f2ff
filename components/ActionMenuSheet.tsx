import type { ReactElement } from 'react';

import { DividedList } from './DividedList';
import type { IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconGlyph;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionMenuSheetProps {
  isOpen: boolean;
  title: string;
  actions: MenuAction[];
  /** Also called just before the chosen action runs. */
  onClose: () => void;
}

export function ActionMenuSheet({ actions, ...sheetProps }: ActionMenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <DividedList>
        {actions.map(({ label, description, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            titleColor={isDestructive ? 'danger' : 'foreground'}
            leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'neutral'} />}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
