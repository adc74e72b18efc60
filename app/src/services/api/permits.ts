import {
  type ApplicationInput,
  applicationReplySchema,
  applicationsReplySchema,
  type PermitApplication,
  type PermitOffer,
  permitOfferSchema,
  type ReminderChoice,
} from '@bjnav/core/api';
import { callAsMember, deleteAsMember } from './memberCall';

const change = async (method: string, url: string, data: unknown): Promise<PermitApplication> =>
  (await callAsMember({ method, url, data, schema: applicationReplySchema })).application;

export const permitsApi = {
  list: async (): Promise<PermitApplication[]> =>
    (await callAsMember({ url: '/permits', schema: applicationsReplySchema })).applications,
  offer: (): Promise<PermitOffer> => callAsMember({ url: '/permits/offer', schema: permitOfferSchema }),
  submit: (input: ApplicationInput): Promise<PermitApplication> => change('POST', '/permits', input),
  sync: (id: string): Promise<PermitApplication> => change('POST', `/permits/${id}/sync`, {}),
  saveReminder: (id: string, choice: ReminderChoice): Promise<PermitApplication> =>
    change('PUT', `/permits/${id}/reminder`, choice),
  markAnnounced: ({ id, status }: PermitApplication): Promise<PermitApplication> =>
    change('POST', `/permits/${id}/announced`, { status }),
  remove: (id: string): Promise<void> => deleteAsMember(`/permits/${id}`),
};
