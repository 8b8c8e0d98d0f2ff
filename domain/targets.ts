import { shiftDayKey, type DayKey } from './days';
import type { Member, Targets } from './entities/member';
import { nutrientNames, type NutrientName } from './nutrition';

export const NO_TARGETS: Targets = { kcalTarget: 0, proteinG: 0, carbsG: 0, fatG: 0 };

export const targetFieldByNutrient: Record<NutrientName, keyof Targets> = {
  kcal: 'kcalTarget',
  protein: 'proteinG',
  carbs: 'carbsG',
  fat: 'fatG',
};

function pickTargets({ kcalTarget, proteinG, carbsG, fatG }: Targets): Targets {
  return { kcalTarget, proteinG, carbsG, fatG };
}

export function getTargetsOnDay(member: Member, dayKey: DayKey): Targets {
  return pickTargets(member.previousTargets.find(({ lastDate }) => dayKey <= lastDate) ?? member);
}

/** Returns the `previousTargets` that keep past days unchanged when `targets` apply from today. */
export function archiveTargets(
  member: Member,
  targets: Targets,
  todayKey: DayKey,
): Member['previousTargets'] {
  const lastDate = shiftDayKey(todayKey, -1);
  const isUnchanged = nutrientNames
    .map(name => targetFieldByNutrient[name])
    .every(field => member[field] === targets[field]);
  const isAlreadyArchived = member.previousTargets.some(entry => entry.lastDate >= lastDate);
  return isUnchanged || isAlreadyArchived
    ? member.previousTargets
    : [...member.previousTargets, { ...pickTargets(member), lastDate }];
}
