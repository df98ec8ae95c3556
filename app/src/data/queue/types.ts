import type {
  Change,
  Feedback,
  ModuleRequest,
  ModuleWithdrawal,
  Timestamp,
  VoidChange,
} from '@towboard/domain';

/** These share the queue with the fleet's changes, but have their own endpoints. */
export type VendorMessage = { id: string; created_at: Timestamp } & (
  | { entity: 'feedback'; op: 'create'; payload: Feedback }
  | { entity: 'module_interest'; op: 'create'; payload: ModuleRequest }
  | { entity: 'module_interest'; op: 'delete'; payload: ModuleWithdrawal }
);

/** The fields of a change that never leave the phone. */
interface LocalFields {
  /** The change in the user's words, such as "Assign CBC-212 to MV-ALTON". */
  description: string;
  /** What the change creates or frees. See `dependencies.ts`. */
  providedKeys?: string[];
  /** Set on the new move of a correction or a restore: the id of the voided move. */
  replacedMoveId?: string;
}

type QueuedFleetChange = (Exclude<Change, VoidChange> | (VoidChange & { bargeId: string })) &
  LocalFields;
export type QueuedChange = QueuedFleetChange | (VendorMessage & LocalFields);

type OmitEnvelope<Union> = Union extends unknown ? Omit<Union, 'id' | 'created_at'> : never;
export type ChangeDraft = OmitEnvelope<QueuedChange>;

export interface PendingChange {
  change: QueuedChange;
  status: 'waiting' | 'needs_attention' | 'accepted';
  attempts: number;
  last_error: string | null;
  /** The device time of the last counted attempt's failure, when its backoff started. */
  failedAtMs?: number;
  /** The API rejected the change as malformed, so only the user retries it. */
  isInvalid?: boolean;
  /** The workspace version that contains the change, once the server has accepted it. */
  acceptedVersion?: number;
}

/** Pending changes by change id, oldest first. */
export type Queue = ReadonlyMap<string, PendingChange>;

/** Tells the user about a change that did not take full effect. It is kept until dismissed. */
export interface Notice {
  id: string;
  /** See `getSubjectKey`. */
  subjectKey?: string;
  title: string;
  reason: string;
}

/** One owner's changes and notices, stored together so that a discard never loses its notice. */
export type QueueState = {
  changes: Queue;
  notices: ReadonlyMap<string, Notice>;
};

/** The changes of one request. */
export type Batch = [QueuedChange, ...QueuedChange[]];

export function isFleetChange(change: QueuedChange): change is QueuedFleetChange {
  return change.entity !== 'feedback' && change.entity !== 'module_interest';
}

/** Identifies the record that `change` modifies: its id, or the entity's name where it has none. */
export function getSubjectKey(change: ChangeDraft): string {
  switch (change.entity) {
    case 'asset':
    case 'facility':
      return change.payload.id;
    case 'tow_assignment':
    case 'tow_release':
    case 'placement':
      return change.payload.barge_id;
    case 'move':
      return change.bargeId;
    case 'workspace':
    case 'feedback':
    case 'module_interest':
      return change.entity;
  }
}
