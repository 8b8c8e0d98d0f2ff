import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useServices } from '../../contexts/ServicesContext';
import type { FoodChoice } from '../../db/standaloneFoods';
import {
  BLANK_TYPED_FOOD,
  createTypedFoodSchema,
  toFoodText,
  toLineFood,
  toTypedFoodValues,
  type TypedFoodValues,
} from '../../domain/forms/foodForm';
import { correctLine, type LineChange } from '../../domain/lines/correctLine';
import type { ParseContext, ParsedLine } from '../../domain/lines/parsedLine';
import { parseLine } from '../../domain/lines/parseLine';
import type { StandaloneFood } from '../../domain/meals/standaloneFood';
import { useSaveCorrection } from '../../hooks/ledger/useParseContext';
import { useFormats } from '../../hooks/useFormats';

export type EntryMode = 'line' | 'typed';

interface LineState {
  text: string;
  /** Null while the text is blank, or still stands for a food that was filled in. */
  parsedLine: ParsedLine | null;
  food: StandaloneFood | null;
}

export interface FoodEntry {
  context: ParseContext;
  mode: EntryMode;
  line: LineState;
  typedForm: UseFormReturn<TypedFoodValues, unknown, StandaloneFood>;
  /** One portion, or null until the entry is complete. */
  food: StandaloneFood | null;
  hasTypedText: boolean;
  /** Whether an incomplete line was submitted and has not been edited since. */
  isLineRejected: boolean;
  changeMode: (mode: EntryMode) => void;
  changeLineText: (text: string) => void;
  correctParsedLine: (change: LineChange) => void;
  fillFood: (food: StandaloneFood) => void;
  /** Calls `onValid`, or shows what is missing. */
  submitFood: (onValid: (choice: FoodChoice) => void) => void;
}

const BLANK_LINE: LineState = { text: '', parsedLine: null, food: null };

export function useFoodEntry(context: ParseContext, initialFood?: StandaloneFood): FoodEntry {
  const { generateId } = useServices();
  const formats = useFormats();
  const { mutate: saveCorrection } = useSaveCorrection();
  const toLineState = (food: StandaloneFood): LineState => ({
    text: toFoodText(food, formats),
    parsedLine: null,
    food,
  });
  const initialTypedFood = initialFood?.line === null ? initialFood : undefined;

  const [mode, setMode] = useState<EntryMode>(initialTypedFood ? 'typed' : 'line');
  const [line, setLine] = useState(initialFood?.line ? toLineState(initialFood) : BLANK_LINE);
  const [isLineRejected, setIsLineRejected] = useState(false);
  const schema = useMemo(() => createTypedFoodSchema(context.locale), [context.locale]);
  const typedForm = useForm({
    resolver: zodResolver(schema),
    defaultValues: initialTypedFood
      ? toTypedFoodValues(initialTypedFood, formats)
      : BLANK_TYPED_FOOD,
  });
  const typedFood = schema.safeParse(useWatch({ control: typedForm.control })).data ?? null;

  function setParsedLine(text: string, parsedLine: ParsedLine | null): void {
    const food = parsedLine && toLineFood(parsedLine, generateId(), context.measures);
    setLine({ text, parsedLine, food });
    setIsLineRejected(false);
  }

  function correctParsedLine(change: LineChange): void {
    const { text, parsedLine } = line;
    if (parsedLine && change.ingredient) {
      saveCorrection({ phrase: parsedLine.phrase, ingredientId: change.ingredient.id });
    }
    setParsedLine(text, parsedLine && correctLine(parsedLine, change, context));
  }

  return {
    context,
    mode,
    line,
    typedForm,
    food: mode === 'line' ? line.food : typedFood,
    hasTypedText: typedForm.formState.isDirty || line.parsedLine !== null,
    isLineRejected,
    changeMode: nextMode => {
      if (nextMode === 'typed' && line.parsedLine && typedForm.getValues('name') === '') {
        typedForm.setValue('name', line.parsedLine.text);
      }
      setMode(nextMode);
    },
    changeLineText: text => setParsedLine(text, text.trim() ? parseLine(text, context) : null),
    correctParsedLine,
    fillFood: food => {
      setMode(food.line ? 'line' : 'typed');
      setLine(food.line ? toLineState(food) : BLANK_LINE);
      setIsLineRejected(false);
      typedForm.reset(food.line ? BLANK_TYPED_FOOD : toTypedFoodValues(food, formats));
    },
    submitFood: onValid => {
      if (mode === 'typed') {
        void typedForm.handleSubmit(food => onValid({ food }))();
      } else if (line.food) {
        const ingredient = line.parsedLine?.ingredient;
        onValid({ food: line.food, ingredients: ingredient ? [ingredient] : [] });
      } else {
        setIsLineRejected(true);
      }
    },
  };
}
