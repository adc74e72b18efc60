import { z } from 'zod';
import { pointIdSchema } from './comments';
import { instantSchema } from './common';
import { type TextLimits, writtenText } from './writtenText';

export const FEEDBACK_LIMITS: TextLimits = { min: 10, max: 1000 };

export const feedbackCategorySchema = z.enum(['data', 'navigation', 'permit', 'other']);
export type FeedbackCategory = z.infer<typeof feedbackCategorySchema>;

/** `POST /feedback` */
export const feedbackInputSchema = z.object({
  category: feedbackCategorySchema,
  text: writtenText(FEEDBACK_LIMITS),
  pointId: pointIdSchema.nullish(),
});
export type FeedbackInput = z.infer<typeof feedbackInputSchema>;

export const feedbackReplySchema = z.object({
  feedback: z.object({
    id: z.string(),
    uid: z.string(),
    category: feedbackCategorySchema,
    text: z.string(),
    pointId: z.string().nullable(),
    createdAt: instantSchema,
  }),
});
export type FeedbackReply = z.infer<typeof feedbackReplySchema>;
