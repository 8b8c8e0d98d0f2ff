import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, type Ref, useDeferredValue, useMemo } from 'react';

import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import type { InputHandle } from '../../components/ThemedInput';
import { useServices } from '../../contexts/ServicesContext';
import { appendTypedText, getListError } from '../../domain/draft/appendLines';
import { parseTypedText } from '../../domain/draft/draftLine';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { LineReading } from './LineReading';
import type { DraftProps } from './useBatchDraft';

interface LineFieldProps extends DraftProps {
  inputRef: Ref<InputHandle>;
  error?: string;
  onSearch: () => void;
  /** The return key was pressed in the empty field, after the last line. */
  onSubmitBlank: () => void;
}

export function LineField({
  state,
  context,
  inputRef,
  error,
  onSearch,
  onSubmitBlank,
}: LineFieldProps): ReactElement {
  const { generateId } = useServices();
  const { lineText, lines } = state.draft;
  // Reading a line can take a search, which must not hold up the keystroke.
  const deferredText = useDeferredValue(lineText);
  const list = useMemo(() => parseTypedText(deferredText, context), [context, deferredText]);
  const parsedLines = list.status === 'parsed' && lineText !== '' ? list.lines : [];

  function submitText(): void {
    if (lineText.trim() === '') {
      onSubmitBlank();
    } else {
      state.setDraft(draft => appendTypedText(draft, context, generateId));
    }
  }

  return (
    <TextField
      ref={inputRef}
      label="Add an ingredient"
      isLabelHidden
      icon={Plus}
      placeholder={lines.length === 0 ? 'e.g. 2 katori toor dal' : 'Next ingredient'}
      hint={lines.length === 0 ? 'Type it the way you say it, in English or Hindi.' : undefined}
      value={lineText}
      onChangeText={text => state.updateDraft({ lineText: text })}
      error={getListError(list, lines.length, context.locale) ?? error}
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={submitText}
      trailing={
        parsedLines.length > 0 ? (
          <LineReading lines={parsedLines} onPress={submitText} />
        ) : (
          <IconButton icon={Search} label="Search ingredients" variant="plain" onPress={onSearch} />
        )
      }
      className={lines.length === 0 ? 'py-4' : 'pb-3 pt-2.5'}
    />
  );
}
