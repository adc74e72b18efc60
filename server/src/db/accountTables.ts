import type { FeedbackCategory, PermitStatus, PlateType } from '@bjnav/core/api';
import type { Energy, PermitType } from '@bjnav/core/rules';

// Instants are epoch milliseconds, and flags are 0 or 1, so that both databases read them back alike.

interface UserRow {
  uid: string;
  email: string;
  passwordHash: string;
  nickname: string;
  createdAt: number;
  deletionRequestedAt: number | null;
}

export interface VehicleRow {
  ownerId: string;
  id: string;
  plate: string;
  plateType: PlateType;
  energy: Energy;
  nonlocal: number;
  truck: number;
  createdAt: number;
}

export interface ApplicationRow {
  id: string;
  uid: string;
  requestId: string;
  /** What was asked for, while asking for it again would be a duplicate. */
  duplicateKey: string | null;
  vehicleId: string;
  plate: string;
  permitType: PermitType;
  requestedStart: string;
  days: number;
  simulated: number;
  status: PermitStatus;
  note: string | null;
  /** Null until the authority has confirmed that it has the application. */
  officialRef: string | null;
  validFrom: string | null;
  validTo: string | null;
  /** JSON. It is in the row so that one conditional update changes the status and records the change. */
  history: string;
  createdAt: number;
  lastCheckedAt: number;
  /** Null once the status is final. */
  nextCheckAt: number | null;
  giveUpAt: number;
  unannounced: number;
  reminderEnabled: number;
  reminderLeadDays: number;
}

export interface AccountTables {
  users: UserRow;
  sessions: { tokenHash: string; uid: string; expiresAt: number };
  resetCodes: { codeHash: string; uid: string; expiresAt: number };
  quotas: { keyHash: string; used: number; expiresAt: number };
  vehicles: VehicleRow;
  handoffs: { uid: string; stateHash: string; returnUrl: string; expiresAt: number };
  officialLinks: { uid: string; accessToken: string; expiresAt: number };
  applications: ApplicationRow;
  comments: { id: string; pointId: string; uid: string; text: string; createdAt: number };
  feedback: {
    id: string;
    uid: string;
    category: FeedbackCategory;
    text: string;
    pointId: string | null;
    createdAt: number;
  };
  standInGrants: { tokenHash: string; expiresAt: number };
  standInFilings: {
    ref: string;
    applicationId: string;
    status: PermitStatus;
    validFrom: string;
    validTo: string;
  };
}
