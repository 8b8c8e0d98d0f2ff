import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { MemberFields } from '../../domain/entities/member';
import {
  createMemberFormSchema,
  type MemberFormValues,
  toMemberFormValues,
} from '../../domain/forms/memberForm';

export type MemberForm = UseFormReturn<MemberFormValues, unknown, MemberFields>;

export function useMemberForm(locale: string, member?: MemberFields): MemberForm {
  return useForm({
    resolver: zodResolver(createMemberFormSchema(locale)),
    defaultValues: toMemberFormValues(member),
  });
}
