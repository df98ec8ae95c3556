import { z } from 'zod';

import { createTextSchema, idSchema } from './validation';

export const MAX_FEEDBACK_LENGTH = 1000;

export const feedbackSchema = z.object({
  id: idSchema,
  body: createTextSchema(MAX_FEEDBACK_LENGTH).min(1, 'Write your feedback first'),
});

export type Feedback = z.infer<typeof feedbackSchema>;
