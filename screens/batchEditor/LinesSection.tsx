import { type ReactElement, type Ref, useState } from 'react';

import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import type { InputHandle } from '../../components/ThemedInput';
import { LineField } from './LineField';
import { LineList } from './LineList';
import { LineSheet } from './LineSheet';
import { PasteSheet } from './PasteSheet';
import type { DraftProps } from './useBatchDraft';
import { useLineActions } from './useLineActions';

interface LinesSectionProps extends DraftProps {
  inputRef: Ref<InputHandle>;
  fieldError?: string;
  onSubmitBlank: () => void;
}

export function LinesSection({
  inputRef,
  fieldError,
  onSubmitBlank,
  ...draftProps
}: LinesSectionProps): ReactElement {
  const { lines, pastedText } = draftProps.state.draft;
  const { editedSubject, actions } = useLineActions(draftProps);
  const [isPasting, setIsPasting] = useState(false);

  return (
    <Section
      title="Ingredients"
      action={{
        label: pastedText.trim() === '' ? 'Paste a list' : 'Finish pasted list',
        onPress: () => setIsPasting(true),
      }}
    >
      <Card isFlush>
        <LineList lines={lines} context={draftProps.context} actions={actions} />
        <LineField
          {...draftProps}
          inputRef={inputRef}
          error={fieldError}
          onSearch={actions.searchNewLine}
          onSubmitBlank={onSubmitBlank}
        />
      </Card>
      {isPasting && <PasteSheet {...draftProps} onClose={() => setIsPasting(false)} />}
      {editedSubject && (
        <LineSheet
          subject={editedSubject}
          isNew={!lines.some(({ id }) => id === editedSubject.id)}
          context={draftProps.context}
          actions={actions}
        />
      )}
    </Section>
  );
}
