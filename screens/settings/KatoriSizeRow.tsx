import Soup from 'lucide-react-native/icons/soup';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import { useSettings } from '../../hooks/ledger/useSettings';
import { useUpdateSettings } from '../../hooks/ledger/useSettingsMutations';
import { useFormats } from '../../hooks/useFormats';
import { describeWriteError } from '../../services/messages/writeErrors';
import { isValidKatoriMl, KatoriSizePicker } from './KatoriSizePicker';

function KatoriSizeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const formats = useFormats();
  const [katoriMl, setKatoriMl] = useState<number | null>(useSettings().katoriMl);
  const { mutate: updateSettings, isPending, error } = useUpdateSettings();

  function saveSize(): void {
    if (isValidKatoriMl(katoriMl)) {
      updateSettings({ katoriMl }, { onSuccess: onClose });
    }
  }

  return (
    <Sheet
      isOpen
      title="Katori size"
      onClose={onClose}
      footer={
        <>
          <FieldError message={error && describeWriteError(error, formats)} />
          <Button
            label="Save size"
            isPending={isPending}
            isDisabled={!isValidKatoriMl(katoriMl)}
            onPress={saveSize}
          />
        </>
      }
    >
      <Typography variant="secondary" color="foreground-muted">
        New pots use this size. Pots you’ve already saved stay as they are.
      </Typography>
      <KatoriSizePicker value={katoriMl} onChange={setKatoriMl} />
    </Sheet>
  );
}

export function KatoriSizeRow(): ReactElement {
  const { katoriMl } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        title="Katori size"
        value={`${katoriMl} ml`}
        leading={<IconTile icon={Soup} />}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <KatoriSizeSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
