import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { FooterPanel } from '../../components/FooterPanel';
import { MedicalNotice } from '../../components/MedicalNotice';

export function AddManuallyFooter({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <FooterPanel>
      <Button label="Add manually" icon={Plus} variant="secondary" onPress={onPress} />
      <MedicalNotice />
    </FooterPanel>
  );
}
