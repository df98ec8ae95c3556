import express from 'express';

import { MAX_BODY_BYTES } from '@towboard/domain';

export const parseJsonBody = express.json({ limit: MAX_BODY_BYTES });
export const parseTextBody = express.text({ limit: MAX_BODY_BYTES });
