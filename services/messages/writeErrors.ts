import type { PortionUnit } from '../../domain/entities/batch';
import type { Formats } from '../../domain/formats';
import { describeServedPortions } from '../../domain/labels';
import { RuleViolationError, type RuleViolation } from '../../domain/ledger/ledgerRules';
import { limits } from '../../domain/limits';

export function describeRemainder(katoris: number, unit: PortionUnit, formats: Formats): string {
  return katoris === 0 ? `No ${unit}s left` : `Only ${formats.formatPortions(katoris, unit)} left`;
}

/** Says why `count` is not a serving's count. Null stands for text that is not a number. */
export function describeInvalidCount(count: number | null, formats: Formats): string {
  return count !== null && count > limits.yieldKatori
    ? `Enter at most ${limits.yieldKatori}.`
    : `Use a whole or half number, like 1 or ${formats.formatDecimal(1.5)}.`;
}

function describeViolation(violation: RuleViolation, formats: Formats): string {
  switch (violation.code) {
    case 'insufficientRemainder':
      return describeRemainder(violation.availableKatoris, violation.batch.portionUnit, formats);
    case 'yieldBelowServed':
      return describeServedPortions(violation.servedKatoris, violation.batch.portionUnit, formats);
    case 'batchClosed':
      return `${violation.batch.dishName} is marked ${violation.batch.status}. Reopen it to serve more.`;
    case 'servedBeforeCooked':
      return `That is before ${violation.batch.dishName} was cooked.`;
    case 'cookedAfterServed':
      return 'This pot was already served before that time. Pick an earlier one.';
    case 'futureDate':
      return 'Pick today or an earlier day.';
    case 'noLines':
      return 'Add at least one ingredient.';
    case 'amountTooLarge':
      return 'That is too much for one entry. Check the amount.';
    case 'rowNotFound':
      return 'This has been deleted, so it can’t be changed.';
  }
}

/** Words the failure of a write to the ledger for the user. */
export function describeWriteError(error: unknown, formats: Formats): string {
  return error instanceof RuleViolationError
    ? describeViolation(error.violation, formats)
    : 'Couldn’t save. Check that your phone has free storage, then try again.';
}
