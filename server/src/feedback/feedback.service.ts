import { Injectable } from '@nestjs/common';

import { DatabaseService } from '../database/database.service.js';
import { feedback } from '../database/schema.js';
import type { FeedbackRequest } from './feedback.dto.js';

@Injectable()
export class FeedbackService {
  constructor(private readonly database: DatabaseService) {}

  async storeFeedback(request: FeedbackRequest): Promise<void> {
    await this.database.executor
      .insert(feedback)
      .values(request)
      .onConflictDoNothing();
  }
}
