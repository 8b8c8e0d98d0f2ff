import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useServices } from '../../contexts/ServicesContext';
import { appendLines, getListError } from '../../domain/draft/appendLines';
import { formatCount, pluralizeNoun } from '../../domain/formats';
import { type ParsedList, parseList } from '../../domain/lines/parseList';
import type { DraftProps } from './useBatchDraft';

const EXAMPLE_LIST = '1 cup toor dal\n2 onions, chopped\n1 tsp jeera\nSalt to taste';

function describeList(list: ParsedList): string {
  if (list.status !== 'parsed' || list.lines.length === 0) {
    return 'One ingredient on each line. Bullets, numbers and headings are fine.';
  }
  const flaggedCount = list.lines.filter(line => line.needsReview).length;
  const headings = list.headings.map(heading => `“${heading}”`).join(', ');
  return [
    `${formatCount(list.lines.length, 'ingredient')} found.`,
    flaggedCount > 0 && `${flaggedCount} will need a quick check.`,
    headings && `Skipping the ${pluralizeNoun(list.headings.length, 'heading')} ${headings}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The text is part of the draft, so closing the sheet keeps it. */
export function PasteSheet({
  state,
  context,
  onClose,
}: DraftProps & { onClose: () => void }): ReactElement {
  const { generateId } = useServices();
  const { pastedText, lines } = state.draft;
  const deferredText = useDeferredValue(pastedText);
  const previewList = useMemo(() => parseList(deferredText, context), [context, deferredText]);
  const [isEmptyListRefused, setIsEmptyListRefused] = useState(false);
  const emptyListError = isEmptyListRefused ? 'Paste or type at least one ingredient.' : null;

  function addLines(): void {
    const list = parseList(pastedText, context);
    if (list.status === 'parsed' && list.lines.length === 0) {
      setIsEmptyListRefused(true);
    } else if (getListError(list, lines.length, context.locale) === null) {
      state.setDraft(draft =>
        appendLines(draft, { field: 'pastedText', list }, context, generateId),
      );
      onClose();
    }
  }

  return (
    <Sheet
      isOpen
      title="Paste a list"
      onClose={onClose}
      footer={<Button label="Add to pot" onPress={addLines} />}
    >
      <TextField
        label="Ingredient list"
        isLabelHidden
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        placeholder={EXAMPLE_LIST}
        value={pastedText}
        onChangeText={text => {
          setIsEmptyListRefused(false);
          state.updateDraft({ pastedText: text });
        }}
        hint={describeList(previewList)}
        error={getListError(previewList, lines.length, context.locale) ?? emptyListError}
      />
    </Sheet>
  );
}
