import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SectionTitle } from './SectionTitle';

interface SectionProps extends ComponentProps<typeof SectionTitle> {
  children: ReactNode;
}

/** Keeps a title closer to its own content than to the section above. */
export function Section({ children, ...titleProps }: SectionProps): ReactElement {
  return (
    <View>
      <SectionTitle {...titleProps} />
      <View className="gap-3">{children}</View>
    </View>
  );
}
