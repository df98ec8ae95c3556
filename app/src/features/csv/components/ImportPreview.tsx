import type { ReactElement } from 'react';

import { ErrorText } from '../../../components/ErrorText';
import type { ImportActions } from '../plan/importActions';
import type { ImportChoices, ImportOptions, ImportPlan } from '../plan/types';
import { isYearLastDate } from '../sheet/dates';
import type { Sheet } from '../sheet/readSheet';
import { ChangedRowsGroup, HeldRowsGroup } from './ChoiceGroups';
import { ColumnsGroup } from './ColumnsGroup';
import { ImportSummary } from './ImportSummary';
import { ProblemGroups } from './ProblemGroups';
import { ResultGroups } from './ResultGroups';

interface Props {
  sheet: Sheet;
  options: ImportOptions;
  plan: ImportPlan;
  actions: ImportActions;
  choices: ImportChoices;
  onOptionsChange: (options: ImportOptions) => void;
  onChoicesChange: (choices: ImportChoices) => void;
}

export function ImportPreview(props: Props): ReactElement {
  const { sheet, options, plan, actions, choices, onChoicesChange } = props;
  const needsNumberColumn = options.columns.number === undefined && plan.rows.length === 0;
  return (
    <>
      {needsNumberColumn ? (
        <ErrorText message="No header names the number column. Tap Number and choose it." />
      ) : (
        <ImportSummary plan={plan} actions={actions} />
      )}
      <ColumnsGroup
        sheet={sheet}
        options={options}
        hasYearLastDates={plan.rows.some(row => isYearLastDate(row.record.reported_at))}
        onChange={props.onOptionsChange}
      />
      {!needsNumberColumn && (
        <>
          <ProblemGroups plan={plan} />
          <HeldRowsGroup plan={plan} choices={choices} onChange={onChoicesChange} />
          <ChangedRowsGroup plan={plan} choices={choices} onChange={onChoicesChange} />
          <ResultGroups plan={plan} />
        </>
      )}
    </>
  );
}
