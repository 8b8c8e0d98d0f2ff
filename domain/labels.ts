import type { PortionUnit } from './entities/batch';
import type { Member } from './entities/member';
import { formatCount, type Formats } from './formats';
import type { NutrientName } from './nutrition';

export const nutrientLabels: Record<NutrientName, string> = {
  kcal: 'Calories',
  protein: 'Protein',
  carbs: 'Carbs',
  fat: 'Fat',
};

export function getNutrientUnit(nutrient: NutrientName): string {
  return nutrient === 'kcal' ? 'kcal' : 'g';
}

/** Returns null for visitors, and undefined if the member's row has not been synced yet. */
export function findServingMember(
  members: readonly Member[],
  memberId: string | null,
): Member | null | undefined {
  return memberId === null ? null : members.find(member => member.id === memberId);
}

/** A removed member keeps their name, so that two of them stay distinguishable. */
export function getMemberLabel(member: Member | null | undefined): string {
  if (member === null) {
    return 'Visitors';
  }
  if (member === undefined) {
    return 'Removed member';
  }
  return member.deletedAt === null ? member.name : `${member.name} (removed member)`;
}

export function describeServedPortions(count: number, unit: PortionUnit, formats: Formats): string {
  return `${formats.formatPortions(count, unit)} already served`;
}

/** "Log 6 servings", or "Log serving" while there are none. */
export function formatLogLabel(servingCount: number): string {
  return servingCount === 0 ? 'Log serving' : `Log ${formatCount(servingCount, 'serving')}`;
}
