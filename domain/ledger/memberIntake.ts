import type { DayKey } from '../days';
import type { Member, Targets } from '../entities/member';
import type { Serving } from '../entities/serving';
import { type Nutrients, sumNutrients } from '../nutrition';
import { getTargetsOnDay } from '../targets';

export interface MemberIntake {
  member: Member;
  nutrients: Nutrients;
  targets: Targets;
}

/** Sums `dayServings` for each member, with the targets that applied on `dayKey`. */
export function listMemberIntakes(
  members: readonly Member[],
  dayServings: readonly Serving[],
  dayKey: DayKey,
): MemberIntake[] {
  return members.map(member => ({
    member,
    nutrients: sumNutrients(dayServings.filter(serving => serving.memberId === member.id)),
    targets: getTargetsOnDay(member, dayKey),
  }));
}
