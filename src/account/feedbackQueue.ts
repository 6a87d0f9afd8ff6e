import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';

import type { ApiClient } from '@/api/apiClient';
import { ApiError } from '@/api/ApiError';
import type { FeedbackItem } from '@/domain/feedback';
import type { Device } from '@/platform/deviceServices';
import type { Database } from '@/storage/database';
import {
  insertFeedback,
  listQueuedFeedback,
  markFeedbackSent,
} from '@/storage/feedbackRepository';

export type FeedbackInput = Pick<FeedbackItem, 'category' | 'message'>;

export interface FeedbackQueue {
  /** Stores `input`, tries to send it and returns its status. It rejects only if storing fails. */
  submitFeedback(input: FeedbackInput): Promise<FeedbackItem['status']>;
  /** What cannot be sent stays queued. It never rejects. */
  sendQueuedFeedback(): Promise<void>;
}

export function createFeedbackQueue(
  database: Database,
  api: ApiClient,
  device: Device,
): FeedbackQueue {
  const enqueueTask = pLimit(1);

  async function sendItems(): Promise<void> {
    const items = await database.read(listQueuedFeedback).catch(() => []);
    for (const { id, category, message, appVersion, deviceModel } of items) {
      try {
        // The server ignores a repeated id, so a lost response is harmless.
        await api.submitFeedback({
          id,
          category,
          message,
          appVersion,
          deviceModel,
        });
        await database.write(transaction => markFeedbackSent(transaction, id));
      } catch (error) {
        // A refused item must not block the ones behind it.
        const isRefused = error instanceof ApiError && !error.isTransient;
        if (!isRefused) {
          break;
        }
      }
    }
  }

  return {
    sendQueuedFeedback: () => enqueueTask(sendItems),
    async submitFeedback(input) {
      const item: FeedbackItem = {
        ...input,
        id: createUuid(),
        appVersion: device.appVersion,
        deviceModel: device.model,
        status: 'queued',
      };
      // Stored at once: an earlier send can hold the queue until it times out.
      await database.write(transaction => insertFeedback(transaction, item));
      await enqueueTask(sendItems);
      const queuedItems = await database
        .read(listQueuedFeedback)
        .catch(() => [item]);
      return queuedItems.some(({ id }) => id === item.id) ? 'queued' : 'sent';
    },
  };
}
