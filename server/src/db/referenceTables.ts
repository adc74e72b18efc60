import type { RestrictionPoint } from '@bjnav/core/api';

export interface ReferenceTables {
  /** One row, which every change to rules or points locks and stamps. */
  referenceState: {
    id: number;
    firstChangedAt: number | null;
    /** Rises with every change, even when a clock is set back. */
    changedAt: number;
    /** The operator's rules as JSON. Null while the release's own are in use. */
    importedRules: string | null;
  };
  points: {
    id: string;
    source: RestrictionPoint['source'];
    /** The point as JSON. Null once deleted: the row stays so that devices hear of the deletion. */
    body: string | null;
    changedAt: number;
  };
}
