import type {
  Asset,
  AssetEdit,
  AssetFields,
  Coordinate,
  FacilityFields,
  Timestamp,
} from '@towboard/domain';

import type { AssetReference } from '../../moves/drafts';
import type { ColumnMapping } from '../sheet/columns';
import type { ImportRecord } from '../sheet/records';

/** What the user can change about how a sheet is read. */
export interface ImportOptions {
  columns: ColumnMapping;
  isDayFirst: boolean;
}

/** What the user chooses to apply from a plan. */
export interface ImportChoices {
  tickedRowNumbers: ReadonlySet<number>;
  shouldApplyEdits: boolean;
}

export type PlannedMove =
  | { type: 'assignment'; vessel: AssetReference }
  | { type: 'placement'; coordinate: Coordinate; occurredAt?: Timestamp };

export interface AssetRowPlan {
  record: ImportRecord;
  /** The asset as it will be if the row is applied. */
  asset: AssetFields & { id: string };
  /** Set when the asset is already in the fleet. */
  original?: Asset;
  /** Set when the row differs from `original`. */
  edit?: AssetEdit;
  /** Why a new row is imported only if the user ticks it. */
  holdReason?: string;
  move?: PlannedMove;
  /** Why the row's position columns give no move. */
  moveProblem?: string;
}

export interface RowProblem {
  record: ImportRecord;
  message: string;
}

export interface ImportPlan {
  rows: AssetRowPlan[];
  problems: RowProblem[];
  newFacilities: FacilityFields[];
  /** The assets of the fleet that no row names. */
  absentAssets: Asset[];
}
