import type { FeedbackInput } from '@bjnav/core/api';
import type { AppThunk } from '@/app/store';
import { postFeedback } from '@/services/api/feedback';

export const sendFeedback =
  (input: FeedbackInput): AppThunk<Promise<unknown>> =>
  () =>
    postFeedback(input);
