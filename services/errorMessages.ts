import type { Formats } from '../domain/formats';
import { describeServedPortions } from '../domain/labels';
import { RuleViolationError, type RuleViolation } from '../domain/ledgerRules';

function describeViolation(violation: RuleViolation, formats: Formats): string {
  switch (violation.code) {
    case 'insufficientRemainder':
      return violation.availableKatoris === 0
        ? `No ${violation.batch.portionUnit}s left`
        : `Only ${formats.formatPortions(violation.availableKatoris, violation.batch.portionUnit)} left`;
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
