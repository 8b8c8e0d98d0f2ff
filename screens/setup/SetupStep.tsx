import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Typography } from '../../components/Typography';

interface SetupStepProps {
  question: string;
  explanation: string;
  children: ReactNode;
}

export function SetupStep({ question, explanation, children }: SetupStepProps): ReactElement {
  return (
    <>
      <View className="gap-2 pb-2 pt-2">
        <Typography role="heading" aria-live="polite" variant="title">
          {question}
        </Typography>
        <Typography color="foreground-muted">{explanation}</Typography>
      </View>
      {children}
    </>
  );
}
