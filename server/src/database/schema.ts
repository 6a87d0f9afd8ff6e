import {
  bigint,
  customType,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const providerEnum = pgEnum('provider', ['apple', 'email']);
export const storeEnum = pgEnum('store', ['apple', 'google']);
export const subscriptionStatusEnum = pgEnum('subscription_status', [
  'none',
  'active',
  'grace',
  'expired',
]);
export const recordTypeEnum = pgEnum('record_type', [
  'player',
  'team',
  'schedule',
  'game',
  'practice',
]);
export const feedbackCategoryEnum = pgEnum('feedback_category', [
  'bug',
  'idea',
  'other',
]);

const createdAt = timestamp('created_at', { withTimezone: true })
  .notNull()
  .defaultNow();

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    provider: providerEnum().notNull(),
    /** Apple's `sub` claim, or the normalized e-mail address. */
    subject: text().notNull(),
    email: text(),
    appleClientId: text('apple_client_id'),
    appleRefreshToken: text('apple_refresh_token'),
    syncEpoch: uuid('sync_epoch').notNull().defaultRandom(),
    /** The highest revision assigned to one of the user's records. */
    revision: bigint({ mode: 'number' }).notNull().default(0),
    recordCount: integer('record_count').notNull().default(0),
    createdAt,
  },
  table => [unique().on(table.provider, table.subject)],
);
export type User = typeof users.$inferSelect;

const userId = uuid('user_id')
  .notNull()
  .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    userId,
    deviceId: text('device_id').notNull(),
    createdAt,
  },
  table => [unique().on(table.userId, table.deviceId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text('code_hash').notNull(),
  attemptCount: integer('attempt_count').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});

export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  hitCount: integer('hit_count').notNull(),
  expiresAt: timestamp('expires_at', { withTimezone: true }).notNull(),
});

export const subscriptions = pgTable(
  'subscriptions',
  {
    store: storeEnum().notNull(),
    /** The key by which the store's verifier reads the subscription again. */
    id: text().notNull(),
    userId,
    status: subscriptionStatusEnum().notNull(),
    expiresAt: timestamp('expires_at', { withTimezone: true }),
    refreshAt: timestamp('refresh_at', { withTimezone: true }).notNull(),
  },
  table => [
    primaryKey({ columns: [table.store, table.id] }),
    index().on(table.userId),
  ],
);
export type Subscription = typeof subscriptions.$inferSelect;

export const records = pgTable(
  'records',
  {
    userId,
    type: recordTypeEnum().notNull(),
    id: uuid().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
    updatedAtMs: bigint('updated_at_ms', { mode: 'number' }).notNull(),
    /** The record or tombstone exactly as a pull returns it. */
    body: json().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.type, table.id] }),
    index().on(table.userId, table.revision),
  ],
);

export const media = pgTable(
  'media',
  {
    userId,
    id: uuid().notNull(),
    contentType: text('content_type').notNull(),
    content: bytea().notNull(),
    uploadedAt: timestamp('uploaded_at', { withTimezone: true })
      .notNull()
      .defaultNow(),
  },
  table => [primaryKey({ columns: [table.userId, table.id] })],
);

export const feedback = pgTable('feedback', {
  id: uuid().primaryKey(),
  category: feedbackCategoryEnum().notNull(),
  message: text().notNull(),
  appVersion: text('app_version').notNull(),
  deviceModel: text('device_model').notNull(),
  createdAt,
});
