import { Fragment, memo, type ReactElement } from 'react';

import { RowSeparator } from '../../components/DividedList';
import { type DraftLine, isFlaggedLine } from '../../domain/draft/draftLine';
import type { ParseContext } from '../../domain/lines/parsedLine';
import { FlaggedLineRow } from './FlaggedLineRow';
import { ResolvedLineRow } from './ResolvedLineRow';
import type { LineActions } from './useLineActions';

interface LineListProps {
  lines: DraftLine[];
  context: ParseContext;
  actions: LineActions;
}

export const LineList = memo(function LineListView({
  lines,
  ...rowProps
}: LineListProps): ReactElement {
  return (
    <>
      {lines.map((line, index) => (
        <Fragment key={line.id}>
          {isFlaggedLine(line) ? (
            <FlaggedLineRow line={line} {...rowProps} />
          ) : (
            <ResolvedLineRow line={line} {...rowProps} />
          )}
          {!lines.slice(index, index + 2).some(isFlaggedLine) && <RowSeparator />}
        </Fragment>
      ))}
    </>
  );
});
