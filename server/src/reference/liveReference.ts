import type { MapPack } from '@bjnav/atlas/pack';
import type { PointIndex } from '@bjnav/atlas/planning';
import type { RestrictionPoint } from '@bjnav/core/api';
import { readRulebook, type Rulebook } from '@bjnav/core/rules';
import type { Clock } from '../clock';
import type { Db } from '../db/database';
import { derivePoints, indexRoadsidePoints } from '../points/derived';
import { DERIVED_SOURCES } from '../points/draft';
import { loadPoints, savePoints, type StoredPoint } from '../points/store';
import { loadRulesJson } from '../rules/store';

export interface ReferenceData {
  firstChangedAt: number | null;
  changedAt: number;
  rulesJson: string;
  rulebook: Rulebook;
  /** Every point that there is or was. */
  stored: StoredPoint[];
  pointsById: Map<string, RestrictionPoint>;
  points: PointIndex;
}

/** Rules and points in memory, so that planning never waits for the database and goes on without it. */
export interface LiveReference {
  current: ReferenceData;
  /** Whether the last refresh reached the database. */
  inTouch: boolean;
  refresh(): Promise<void>;
}

interface Sources {
  db: Db;
  clock: Clock;
  pack: MapPack;
  demo: boolean;
}

async function readLatest(db: Db, held?: ReferenceData): Promise<ReferenceData> {
  // The stamp is read first: a change that lands during the other reads is then read again by the next refresh.
  const stamps = await db
    .selectFrom('referenceState')
    .select(['firstChangedAt', 'changedAt'])
    .executeTakeFirstOrThrow();
  if (stamps.changedAt === held?.changedAt) return held;
  const rulesJson = await loadRulesJson(db);
  const stored = await loadPoints(db);
  const points = stored.flatMap(({ point }) => point ?? []);
  return {
    ...stamps,
    rulesJson,
    rulebook: readRulebook(JSON.parse(rulesJson)),
    stored,
    pointsById: new Map(points.map((point) => [point.id, point])),
    points: indexRoadsidePoints(points),
  };
}

export async function openReference({ db, clock, pack, demo }: Sources): Promise<LiveReference> {
  // Points are derived at the start and for new rules only, so servers with different maps do not undo each other's.
  let derivedFrom: string | null = null;
  const reference: LiveReference = {
    current: await readLatest(db),
    inTouch: true,
    async refresh() {
      try {
        reference.current = await readLatest(db, reference.current);
        const { rulesJson, rulebook } = reference.current;
        if (rulesJson !== derivedFrom) {
          await savePoints(db, clock.now(), derivePoints(pack, rulebook, demo), DERIVED_SOURCES);
          derivedFrom = rulesJson;
          reference.current = await readLatest(db, reference.current);
        }
        reference.inTouch = true;
      } catch (error) {
        reference.inTouch = false;
        throw error;
      }
    },
  };
  await reference.refresh();
  return reference;
}
