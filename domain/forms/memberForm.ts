import { z } from 'zod';

import { type MemberFields, memberSchema } from '../entities/member';
import { limits } from '../limits';
import { createNumberField } from '../numbers';

export type MemberFormValues = Record<keyof MemberFields, string>;

/** A blank target is stored as 0, which means no target. */
export function createMemberFormSchema(locale: string): z.ZodType<MemberFields, MemberFormValues> {
  const createTargetField = (max: number): z.ZodType<number, string> =>
    createNumberField({ locale, max, isInteger: true, blankValue: 0 });
  return z.object({
    name: memberSchema.shape.name,
    kcalTarget: createTargetField(limits.kcalTarget),
    proteinG: createTargetField(limits.macroTargetGrams),
    carbsG: createTargetField(limits.macroTargetGrams),
    fatG: createTargetField(limits.macroTargetGrams),
  });
}

function formatTarget(target: number | undefined): string {
  return target ? String(target) : '';
}

export function toMemberFormValues(member?: MemberFields): MemberFormValues {
  return {
    name: member?.name ?? '',
    kcalTarget: formatTarget(member?.kcalTarget),
    proteinG: formatTarget(member?.proteinG),
    carbsG: formatTarget(member?.carbsG),
    fatG: formatTarget(member?.fatG),
  };
}
