import Globe from 'lucide-react-native/icons/globe';
import { type ReactElement, useState } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { getRegionName } from '../../domain/regions';
import { RegionList } from './RegionList';

interface RegionRowProps {
  region: string;
  onChange: (region: string) => void;
}

export function RegionRow({ region, onChange }: RegionRowProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        title="Region"
        value={getRegionName(region)}
        leading={<IconTile icon={Globe} />}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title="Region"
        isScrollable={false}
        onClose={() => setIsSheetOpen(false)}
      >
        <RegionList
          selectedCode={region}
          onSelect={code => {
            setIsSheetOpen(false);
            onChange(code);
          }}
        />
      </Sheet>
    </>
  );
}
