import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';

import { MAX_BODY_BYTES } from '@towboard/domain';

/** Fits the longest sign-in request, and feedback in which every character is escaped. */
const SMALL_BODY_BYTES = 16 * 1024;

const parseSmallJson = express.json({ limit: SMALL_BODY_BYTES });
export const parseLargeJson = express.json({ limit: MAX_BODY_BYTES });
export const parseLargeText = express.text({ limit: MAX_BODY_BYTES });

/** A route calls this after authentication. The parsers' limits apply to the decompressed body. */
export async function readBody(request: Request, parsers = [parseSmallJson]): Promise<unknown> {
  for (const parser of parsers) await promisify(parser)(request, request.res as Response);
  const { body } = request;
  // Frees the raw body while the request waits for the database.
  request.body = undefined;
  return body;
}
