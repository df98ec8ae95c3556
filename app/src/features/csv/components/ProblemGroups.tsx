import type { ReactElement } from 'react';

import { ListRow } from '../../../components/ListRow';
import { PagedListGroup } from '../../../components/PagedListGroup';
import { joinDetails } from '../../../formatting';
import type { ImportPlan, RowProblem } from '../plan/types';

const MAX_QUOTED_LENGTH = 40;
const MAX_MESSAGE_LENGTH = 200;

function renderProblem({ record, message }: RowProblem): ReactElement {
  const { rowNumber, sourceNumber, name } = record;
  return (
    <ListRow
      key={rowNumber}
      label={joinDetails([`Row ${rowNumber}`, (sourceNumber || name).slice(0, MAX_QUOTED_LENGTH)])}
      labelColor="error"
      detail={message.slice(0, MAX_MESSAGE_LENGTH)}
    />
  );
}

export function ProblemGroups({ plan }: { plan: ImportPlan }): ReactElement {
  const moveProblems = plan.rows.flatMap(({ record, moveProblem }) =>
    moveProblem ? { record, message: moveProblem } : [],
  );
  return (
    <>
      <PagedListGroup
        header="Rows with problems"
        footer="These rows are skipped. Correct them and import the file again."
        items={plan.problems}
        renderItem={renderProblem}
      />
      <PagedListGroup
        header="Positions with problems"
        footer="These barges get no position. Correct their rows and import the file again."
        items={moveProblems}
        renderItem={renderProblem}
      />
    </>
  );
}
