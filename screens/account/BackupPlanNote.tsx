import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';

export function BackupPlanNote(): ReactElement {
  return (
    <View className="flex-row items-center gap-3 rounded-field bg-surface-muted px-3.5 py-3">
      <Icon glyph={CloudUpload} color="foreground-muted" />
      <Typography variant="secondary" color="foreground-muted" className="flex-1">
        Signing in is free. Backup and sync between phones need Degchi Plus.
      </Typography>
    </View>
  );
}
