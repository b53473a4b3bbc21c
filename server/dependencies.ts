import type { Logger } from "pino";

import type { Config } from "./config";
import { connectDatabase, type Database, REQUEST_TIMEOUTS } from "./db/database";
import { createFilePhotoStorage, type PhotoStorage } from "./features/photos/photoStorage";
import { createRateLimiter, type RateLimiter } from "./http/rateLimiter";
import { createLogger } from "./logger";
import { createSmtpMailer, type Mailer } from "./mail/mailer";

export interface Dependencies {
  config: Config;
  logger: Logger;
  database: Database;
  mailer: Mailer;
  photoStorage: PhotoStorage;
  rateLimiter: RateLimiter;
}

export function createDependencies(config: Config): Dependencies {
  const logger = createLogger(config.LOG_LEVEL);
  const database = connectDatabase(config.DATABASE_URL, logger, REQUEST_TIMEOUTS);
  return {
    config,
    logger,
    database,
    mailer: createSmtpMailer(config),
    photoStorage: createFilePhotoStorage(config.MEDIA_DIRECTORY),
    rateLimiter: createRateLimiter(database.$client),
  };
}

export async function closeDependencies({ mailer, database }: Dependencies): Promise<void> {
  mailer.close();
  await database.$client.end();
}
