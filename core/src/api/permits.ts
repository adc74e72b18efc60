import { z } from 'zod';
import { type HeldPermit, permitTypeSchema } from '../rules';
import { addDays, beijingInstant, beijingIso } from '../time';
import { instantSchema } from './common';

export const NO_RESULT_NOTE = 'check official channel';

export const permitStatusSchema = z.enum(['submitted', 'reviewing', 'approved', 'rejected', 'failed']);
export type PermitStatus = z.infer<typeof permitStatusSchema>;

export const isPending = (status: PermitStatus): boolean => status === 'submitted' || status === 'reviewing';

/** `PUT /permits/:id/reminder` */
export const reminderChoiceSchema = z.object({ enabled: z.boolean(), leadDays: z.int().min(1).max(3) });
export type ReminderChoice = z.infer<typeof reminderChoiceSchema>;

export const reminderInstant = (validTo: string, leadDays: number): number =>
  beijingInstant(addDays(validTo, -leadDays), '09:00');

export const permitApplicationSchema = z.object({
  id: z.string(),
  uid: z.string(),
  vehicleId: z.string(),
  /** As it was filed. The permit stays with this plate when the vehicle is edited or deleted. */
  plate: z.string(),
  permitType: permitTypeSchema,
  requestedStart: z.iso.date(),
  days: z.int(),
  status: permitStatusSchema,
  /** The authority's reason, or `NO_RESULT_NOTE`. */
  note: z.string().nullable(),
  officialRef: z.string().nullable(),
  validFrom: z.iso.date().nullable(),
  validTo: z.iso.date().nullable(),
  lastCheckedAt: instantSchema,
  history: z.array(z.object({ status: permitStatusSchema, at: instantSchema })),
  /** Filed with the demo's stand-in authority. */
  simulated: z.boolean(),
  /** There is a result that no device has announced yet. */
  unannounced: z.boolean(),
  reminder: reminderChoiceSchema.extend({ applicationId: z.string(), scheduledAt: instantSchema.nullable() }),
});
export type PermitApplication = z.infer<typeof permitApplicationSchema>;

export const applicationReplySchema = z.object({ application: permitApplicationSchema });
export type ApplicationReply = z.infer<typeof applicationReplySchema>;

/** `GET /permits`, newest first. */
export const applicationsReplySchema = z.object({ applications: z.array(permitApplicationSchema) });

/** `GET /permits/offer`: what the authority accepts now. */
export const permitOfferSchema = z.object({ startDates: z.array(z.iso.date()).min(1), days: z.array(z.int()).min(1) });
export type PermitOffer = z.infer<typeof permitOfferSchema>;

/** `POST /permits` */
export const applicationInputSchema = z.object({
  vehicleId: z.uuid(),
  permitType: permitTypeSchema,
  requestedStart: z.iso.date(),
  days: z.int().min(1).max(366),
  /** Sending the same one again returns the first application, whatever has become of it. */
  requestId: z.uuid().optional(),
});
export type ApplicationInput = z.infer<typeof applicationInputSchema>;

/** `POST /permits/:id/announced`: the result that a device has told the user. */
export const announcementSchema = z.object({ status: permitStatusSchema });

/** `POST /demo/authority/permits/:id`. `expire` moves a permit's dates into the past. */
export const standInDecisionSchema = z.object({
  decision: z.enum(['approve', 'reject', 'expire']),
  /** Approves until another day than the one applied for. */
  validTo: z.iso.date().startsWith('2').optional(),
});
export type StandInDecision = z.infer<typeof standInDecisionSchema>;

export function reminderOf(
  { id, status, validTo }: Pick<PermitApplication, 'id' | 'status' | 'validTo'>,
  { enabled, leadDays }: ReminderChoice,
): PermitApplication['reminder'] {
  const scheduledAt =
    enabled && status === 'approved' && validTo ? beijingIso(reminderInstant(validTo, leadDays)) : null;
  return { applicationId: id, enabled, leadDays, scheduledAt };
}

/** The approved applications for a plate, as the rules take them. */
export function permitsHeld(applications: readonly PermitApplication[], plate: string): HeldPermit[] {
  return applications.flatMap((application) => {
    const { status, permitType: type, validFrom: from, validTo: to, simulated } = application;
    return application.plate === plate && status === 'approved' && from && to ? { type, from, to, simulated } : [];
  });
}
