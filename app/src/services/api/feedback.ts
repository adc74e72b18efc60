import { type FeedbackInput, type FeedbackReply, feedbackReplySchema } from '@bjnav/core/api';
import { callAsMember } from './memberCall';

export const postFeedback = (data: FeedbackInput): Promise<FeedbackReply> =>
  callAsMember({ method: 'POST', url: '/feedback', data, schema: feedbackReplySchema });
