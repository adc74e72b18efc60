import {
  announcementSchema,
  applicationInputSchema,
  isPending,
  type PermitApplication,
  type PermitOffer,
  reminderChoiceSchema,
  reminderOf,
  type StandInDecision,
  standInDecisionSchema,
} from '@bjnav/core/api';
import { addDays, beijingDate } from '@bjnav/core/time';
import { ownVehicle } from './accounts';
import { type Endpoints, type MemberCall, nextId, nowIso, refuse } from './endpoint';
import { requireLink } from './official';

const dayFromNow = (days: number): string => addDays(beijingDate(Date.now()), days);

const offer = (): PermitOffer => ({ startDates: [0, 1, 2, 3, 4].map(dayFromNow), days: [7] });

const own = ({ account, id }: MemberCall): PermitApplication =>
  account.applications.find((application) => application.id === id) ?? refuse(404, 'no_such_application');

export function decide(application: PermitApplication, { decision, validTo }: StandInDecision): void {
  const { requestedStart, days } = application;
  const status = decision === 'reject' ? 'rejected' : 'approved';
  if (status !== application.status) {
    Object.assign(application, { status, unannounced: true }).history.push({ status, at: nowIso() });
  }
  const lastDay = decision === 'expire' ? dayFromNow(-1) : (validTo ?? addDays(requestedStart, days - 1));
  application.validFrom = status === 'approved' ? addDays(lastDay, 1 - days) : null;
  application.validTo = status === 'approved' ? lastDay : null;
  application.reminder = reminderOf(application, application.reminder);
}

function submit({ account, body }: MemberCall): PermitApplication {
  const input = applicationInputSchema.parse(body);
  requireLink(account);
  const { plate, nonlocal } = ownVehicle(account, input.vehicleId);
  if (!nonlocal) refuse(409, 'permit_not_needed');

  const asksTheSame = (other: PermitApplication): boolean =>
    (isPending(other.status) || other.validFrom === input.requestedStart) &&
    other.plate === plate &&
    (['permitType', 'requestedStart', 'days'] as const).every((key) => other[key] === input[key]);
  const earlier = account.applications.find(
    (other) => (input.requestId && other.requestId === input.requestId) || asksTheSame(other),
  );
  if (earlier) return earlier;
  const { startDates, days } = offer();
  if (!startDates.includes(input.requestedStart) || !days.includes(input.days)) refuse(409, 'not_on_offer');

  const id = nextId();
  const at = nowIso();
  account.applications.unshift({
    ...input,
    id,
    uid: account.user.uid,
    plate,
    status: 'reviewing',
    note: null,
    officialRef: `SIMULATED-${id.slice(-4)}`,
    validFrom: null,
    validTo: null,
    lastCheckedAt: at,
    history: [
      { status: 'submitted', at },
      { status: 'reviewing', at },
    ],
    simulated: true,
    unannounced: false,
    reminder: { applicationId: id, enabled: false, leadDays: 1, scheduledAt: null },
  });
  return account.applications[0];
}

export const permitEndpoints: Endpoints<MemberCall> = {
  'GET /permits': ({ account: { applications } }) => ({ applications }),
  'GET /permits/offer'({ account }) {
    requireLink(account);
    return offer();
  },
  'POST /permits': (call) => ({ application: submit(call) }),
  'POST /permits/:id/sync'(call) {
    const application = own(call);
    requireLink(call.account);
    return { application: Object.assign(application, { lastCheckedAt: nowIso() }) };
  },
  'PUT /permits/:id/reminder'(call) {
    const application = own(call);
    application.reminder = reminderOf(application, reminderChoiceSchema.parse(call.body));
    return { application };
  },
  'POST /permits/:id/announced'(call) {
    const application = own(call);
    if (announcementSchema.parse(call.body).status === application.status) application.unannounced = false;
    return { application };
  },
  'DELETE /permits/:id'(call) {
    const { applications } = call.account;
    applications.splice(applications.indexOf(own(call)), 1);
  },
  'POST /demo/authority/permits/:id': (call) => decide(own(call), standInDecisionSchema.parse(call.body)),
};
