import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, type Ref, useState } from 'react';

import { LinkButton } from '../../components/LinkButton';
import { TextField } from '../../components/TextField';
import type { InputHandle } from '../../components/ThemedInput';
import type { DraftState } from './useBatchDraft';

interface NoteFieldProps {
  state: DraftState;
  inputRef: Ref<InputHandle>;
  error?: string;
}

export function NoteField({ state, inputRef, error }: NoteFieldProps): ReactElement {
  const { note } = state.draft;
  const [isOpen, setIsOpen] = useState(false);

  return isOpen || note !== '' ? (
    <TextField
      ref={inputRef}
      label="Note"
      placeholder="Less chilli next time"
      multiline
      autoFocus={note === ''}
      value={note}
      onChangeText={text => state.updateDraft({ note: text })}
      onFocus={() => setIsOpen(true)}
      error={error}
    />
  ) : (
    <LinkButton
      label="Add a note"
      icon={Pencil}
      color="foreground-muted"
      onPress={() => setIsOpen(true)}
      className="-my-2 self-start"
    />
  );
}
