import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';

import { Screen } from '../../components/Screen';
import type { InputHandle } from '../../components/ThemedInput';
import { showToast } from '../../components/toast';
import { UnsavedChangesSheet } from '../../components/UnsavedChangesSheet';
import { useUnsavedChangesGuard } from '../../components/useUnsavedChangesGuard';
import { useServices } from '../../contexts/ServicesContext';
import { getDayKey } from '../../domain/days';
import { appendTypedText } from '../../domain/draft/appendLines';
import { type DraftField, draftFields, validateDraft } from '../../domain/draft/validateDraft';
import type { ParseContext } from '../../domain/lines/parsedLine';
import { useFormats } from '../../hooks/useFormats';
import { DishHeader } from './DishHeader';
import { DishSuggestions } from './DishSuggestions';
import { EditorFooter } from './EditorFooter';
import { LinesSection } from './LinesSection';
import { NoteField } from './NoteField';
import { RecomputeSheet } from './RecomputeSheet';
import { RestoredDraftBanner } from './RestoredDraftBanner';
import { ScaleControl } from './ScaleControl';
import { type DraftSource, useBatchDraft } from './useBatchDraft';
import { useSaveBatch } from './useSaveBatch';
import { YieldSection } from './YieldSection';

interface BatchFormProps {
  header: ReactNode;
  source: DraftSource;
  context: ParseContext;
}

export function BatchForm({ header, source, context }: BatchFormProps): ReactElement {
  const { batch, storedDraft } = source;
  const navigation = useNavigation();
  const { generateId } = useServices();
  const validationContext = { ...context, formats: useFormats(), batch };
  const state = useBatchDraft(source, context);
  const { draft, setDraft } = state;
  const guard = useUnsavedChangesGuard(state.hasChanges);
  const save = useSaveBatch({ batch, index: context.index, onSaved: closeEditor });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputRefs = {
    dishName: useRef<InputHandle>(null),
    lines: useRef<InputHandle>(null),
    yield: useRef<InputHandle>(null),
    note: useRef<InputHandle>(null),
  };
  const { errors } = validateDraft(draft, validationContext);
  const shownErrors = isSubmitted ? errors : undefined;

  function closeEditor(batchId: string): void {
    const dayKey = getDayKey(draft.cookedAt);
    state.deleteStoredDraft();
    guard.allowExit();
    navigation.dispatch(
      batch ? StackActions.pop() : StackActions.replace('BatchDetail', { batchId, dayKey }),
    );
  }

  function focusField(field: DraftField): void {
    inputRefs[field].current?.focus();
  }

  function submitDraft(): void {
    const completeDraft = appendTypedText(draft, context, generateId);
    const validation = validateDraft(completeDraft, validationContext);
    const invalidField = draftFields.find(field => validation.errors[field]);
    setDraft(completeDraft);
    setIsSubmitted(true);
    if (validation.fields) {
      save.saveFields(validation.fields);
    } else if (invalidField === 'lines' && completeDraft.lines.length > 0) {
      // The lines at fault may be scrolled out of view, and no field can take the focus for them.
      showToast({ tone: 'danger', message: validation.errors.lines ?? '' });
    } else if (invalidField) {
      focusField(invalidField);
    }
  }

  const draftProps = { state, context };
  const fieldProps = { setDraft, context };
  return (
    <Screen
      header={header}
      footer={
        <EditorFooter
          {...draftProps}
          saveLabel={batch ? 'Save changes' : 'Save pot'}
          isSaving={save.isSaving}
          onSave={submitDraft}
        />
      }
    >
      {storedDraft && <RestoredDraftBanner state={state} isEditing={batch !== null} />}
      <DishHeader
        state={state}
        inputRef={inputRefs.dishName}
        error={shownErrors?.dishName}
        onSubmit={() => focusField('lines')}
      />
      {!batch && draft.lines.length === 0 && (
        <DishSuggestions {...fieldProps} dishName={draft.dishName} />
      )}
      {draft.lines.length > 0 && <ScaleControl {...fieldProps} scale={draft.scale} />}
      <LinesSection
        {...draftProps}
        inputRef={inputRefs.lines}
        fieldError={
          draft.lines.length === 0 && draft.lineText === '' ? shownErrors?.lines : undefined
        }
        onSubmitBlank={() => focusField('yield')}
      />
      <YieldSection
        {...fieldProps}
        yieldMode={draft.yieldMode}
        yieldCount={draft.yieldCount}
        volumeText={draft.volumeText}
        portionUnit={draft.portionUnit}
        inputRef={inputRefs.yield}
        error={errors.yield}
        isSubmitted={isSubmitted}
      />
      <NoteField state={state} inputRef={inputRefs.note} error={errors.note} />
      {batch && <RecomputeSheet batch={batch} save={save} />}
      <UnsavedChangesSheet guard={guard} onDiscard={state.deleteStoredDraft} />
    </Screen>
  );
}
