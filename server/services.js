import { createReceiptVerifiers } from './billing/receiptVerifiers.js';
import { createDatabase } from './database.js';
import { createMailer } from './mailer.js';

/** Creates the production adapters. Each route module receives them, with `config`, as options. */
export function createServices(config) {
  return {
    clock: { now: () => new Date() },
    database: createDatabase(config.DATABASE_URL),
    mailer: createMailer(config),
    receiptVerifiers: createReceiptVerifiers(config),
  };
}
