import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Typography } from '../../components/Typography';
import type { FlaggedLine } from '../../domain/draft/draftLine';
import type { ParseContext } from '../../domain/lines/parsedLine';
import { LineChoices } from '../ingredients/LineChoices';
import type { LineActions } from './useLineActions';

interface FlaggedLineRowProps {
  line: FlaggedLine;
  context: ParseContext;
  actions: LineActions;
}

export function FlaggedLineRow({ line, context, actions }: FlaggedLineRowProps): ReactElement {
  return (
    <View
      role="group"
      aria-label={line.text}
      className="-mx-2 mt-2 rounded-field bg-warning-muted pb-1.5 pl-2"
    >
      <View className="flex-row items-center gap-2">
        <Icon glyph={CircleAlert} color="warning" size={18} />
        <Typography variant="bodyStrong" numberOfLines={3} className="flex-1">
          {line.text}
        </Typography>
        <IconButton
          icon={X}
          label={`Remove ${line.text}`}
          variant="plain"
          onPress={() => actions.removeLine(line.id)}
        />
      </View>
      <View className="-mt-1.5 pr-2">
        <LineChoices
          line={line}
          context={context}
          onChange={change => actions.correctFlaggedLine(line, change)}
          onSearch={() => actions.searchFlaggedLine(line)}
          onEditAmount={() => actions.openEditor(line)}
        />
      </View>
    </View>
  );
}
