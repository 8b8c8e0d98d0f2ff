import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconGlyph } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { usePalette } from '../../theme/colors';

interface ExportOptionRowProps {
  title: string;
  subtitle: string;
  icon: IconGlyph;
  isPending: boolean;
  onPress: () => void;
}

export function ExportOptionRow({
  title,
  subtitle,
  icon,
  isPending,
  onPress,
}: ExportOptionRowProps): ReactElement {
  const palette = usePalette();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} tone="primary" size="regular" />}
      accessory={
        isPending ? (
          <ActivityIndicator aria-label="Preparing the file" color={palette.primary} />
        ) : (
          <Icon glyph={Share} color="foreground-muted" size={18} />
        )
      }
      onPress={isPending ? undefined : onPress}
    />
  );
}
