import { Inject, Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { and, eq, lt, notExists, sql } from 'drizzle-orm';
import { fileTypeFromBuffer } from 'file-type';

import { ApiException } from '../common/api.exception.js';
import { SERVER_CONFIG, type ServerConfig } from '../config/server-config.js';
import { DatabaseService } from '../database/database.service.js';
import { lockUser } from '../database/lock-user.js';
import { media, records } from '../database/schema.js';

export const IMAGE_TYPES = ['image/jpeg', 'image/png'];

/** Bounds the row count, which the byte limit does not do for tiny files. */
const MAX_PHOTOS_PER_ACCOUNT = 1000;

@Injectable()
export class MediaService {
  constructor(
    private readonly database: DatabaseService,
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
  ) {}

  /** A photo is immutable: a repeated upload only restarts its retention period. */
  async storePhoto(userId: string, id: string, content: Buffer): Promise<void> {
    const contentType = (await fileTypeFromBuffer(content))?.mime;
    if (!contentType || !IMAGE_TYPES.includes(contentType)) {
      throw new ApiException(
        'unsupported_media_type',
        'The body is not a JPEG or PNG file.',
      );
    }
    await this.database.runTransaction(async transaction => {
      await lockUser(transaction, userId);
      const isOwned = eq(media.userId, userId);
      const { rowCount } = await transaction
        .update(media)
        .set({ uploadedAt: sql`now()` })
        .where(and(isOwned, eq(media.id, id)));
      if (rowCount === 1) {
        return;
      }
      const photos = await transaction
        .select({ byteCount: sql<number>`octet_length(${media.content})` })
        .from(media)
        .where(isOwned);
      this.checkStorageLimits([...photos, { byteCount: content.length }]);
      await transaction
        .insert(media)
        .values({ userId, id, contentType, content });
    });
  }

  async getPhoto(
    userId: string,
    id: string,
  ): Promise<typeof media.$inferSelect> {
    const [photo] = await this.database.executor
      .select()
      .from(media)
      .where(and(eq(media.userId, userId), eq(media.id, id)));
    if (!photo) {
      throw new ApiException(
        'not_found',
        `The account has no photo with id ${id}.`,
      );
    }
    return photo;
  }

  /** The retention period covers the time between an upload and its player's push. */
  @Cron(CronExpression.EVERY_HOUR)
  async deleteUnreferencedPhotos(): Promise<void> {
    const { executor } = this.database;
    const referencingPlayers = executor
      .select({ id: records.id })
      .from(records)
      .where(
        and(
          eq(records.userId, media.userId),
          eq(records.type, 'player'),
          sql`${records.body} ->> 'photoUri' like 'photos/' || ${media.id} || '.%'`,
        ),
      );
    await executor
      .delete(media)
      .where(
        and(
          lt(media.uploadedAt, sql`now() - interval '7 days'`),
          notExists(referencingPlayers),
        ),
      );
  }

  private checkStorageLimits(photos: { byteCount: number }[]): void {
    const byteLimit = this.config.MAX_MEDIA_BYTES_PER_ACCOUNT;
    const byteCount = photos.reduce((sum, photo) => sum + photo.byteCount, 0);
    if (photos.length > MAX_PHOTOS_PER_ACCOUNT || byteCount > byteLimit) {
      throw new ApiException(
        'storage_limit_exceeded',
        `An account holds at most ${MAX_PHOTOS_PER_ACCOUNT} photos and ${byteLimit} bytes of them.`,
      );
    }
  }
}
