import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { UnitWeight } from '../../db/ingredients';
import {
  createLineFormSchema,
  formatDefaultUnitGrams,
  type LineFormUnit,
  type LineFormValues,
  type LineSubject,
  toLineFormValues,
} from '../../domain/draft/lineForm';
import type { BatchIngredient } from '../../domain/entities/batch';
import type { ParseContext } from '../../domain/lines/parsedLine';
import { useFormats } from '../../hooks/useFormats';

export interface LineForm {
  form: UseFormReturn<LineFormValues, unknown, BatchIngredient>;
  unit: LineFormUnit;
  changeUnit: (unit: LineFormUnit) => void;
  /** Undefined while a field is invalid. */
  previewLine: BatchIngredient | undefined;
  /** Set when the user has typed a unit weight that the ingredient could keep. */
  typedUnitWeight: UnitWeight | null;
}

export function useLineForm(subject: LineSubject, context: ParseContext): LineForm {
  const formats = useFormats();
  const schema = createLineFormSchema(subject, { ...context, formats });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: toLineFormValues(subject, formats),
  });
  const values = form.watch();
  const previewLine = schema.safeParse(values).data;

  function changeUnit(unit: LineFormUnit): void {
    const defaultValue = formatDefaultUnitGrams(unit, subject.ingredient, { ...context, formats });
    form.setValue('unit', unit, { shouldDirty: true });
    form.setValue('gramsPerUnit', defaultValue);
    form.clearErrors();
  }

  // A cup of another food has another weight.
  const weighedIngredientId = useRef(subject.ingredient.id);
  const resetUnitWeight = useEffectEvent(() => changeUnit(values.unit));
  useEffect(() => {
    if (weighedIngredientId.current !== subject.ingredient.id) {
      weighedIngredientId.current = subject.ingredient.id;
      resetUnitWeight();
    }
  }, [subject.ingredient.id]);

  function getTypedUnitWeight(): UnitWeight | null {
    const ingredient = context.index.findOption(subject.ingredient.id)?.ingredient;
    if (!ingredient || !previewLine?.householdUnit || !previewLine.householdQuantity) {
      return null;
    }
    const { householdUnit: unit, householdQuantity, grams } = previewLine;
    const untypedTexts = [
      form.formState.defaultValues?.gramsPerUnit,
      formatDefaultUnitGrams(unit, ingredient, { ...context, formats }),
    ];
    return untypedTexts.includes(values.gramsPerUnit)
      ? null
      : { ingredient, unit, grams: grams / householdQuantity };
  }

  return {
    form,
    unit: values.unit,
    changeUnit,
    previewLine,
    typedUnitWeight: getTypedUnitWeight(),
  };
}
