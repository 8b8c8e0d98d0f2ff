import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  createIngredientFormSchema,
  type IngredientFormFields,
  type IngredientFormValues,
  toIngredientFormValues,
} from '../../domain/forms/ingredientForm';
import { useSettings } from '../../hooks/ledger/useSettings';
import { useFormats } from '../../hooks/useFormats';

export type IngredientForm = UseFormReturn<IngredientFormValues, unknown, IngredientFormFields>;

export function useIngredientForm(initialFields: Partial<IngredientFormFields>): IngredientForm {
  const { locale } = useSettings();
  const formats = useFormats();
  return useForm({
    resolver: zodResolver(createIngredientFormSchema(locale)),
    defaultValues: toIngredientFormValues(initialFields, formats),
  });
}
