import { Logger } from '@nestjs/common';
import type { NextFunction, Request, Response } from 'express';

const logger = new Logger('Request');

/** Headers, query strings and bodies hold secrets and are never logged. */
export function logRequest(
  { method, path }: Request,
  response: Response,
  next: NextFunction,
): void {
  const startTime = performance.now();
  response.once('finish', () => {
    const durationMs = Math.round(performance.now() - startTime);
    logger.log({ method, path, status: response.statusCode, durationMs });
  });
  next();
}
