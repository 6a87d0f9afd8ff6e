import request from 'supertest';

export const FUTURE_TIME = '2099-01-01T00:00:00.000Z';
export const PAST_TIME = '2020-01-01T00:00:00.000Z';

/** A signed-in device. */
export class TestClient {
  readonly http;

  constructor(url: string, readonly token: string, readonly userId: string) {
    this.http = request.agent(url).auth(token, { type: 'bearer' });
  }

  /** The same session, sent to another instance. */
  connectTo(url: string) {
    return new TestClient(url, this.token, this.userId);
  }

  async getAccount() {
    return (await this.http.get('/account').expect(200)).body;
  }

  submitReceipt(store: string, receipt: string) {
    return this.http.post('/subscription/receipt').send({ store, receipt });
  }

  submitFakeReceipt(status: string, overrides: object = {}) {
    return this.submitReceipt(
      'apple',
      JSON.stringify({
        ownerUserId: this.userId,
        status,
        expiresAt: FUTURE_TIME,
        ...overrides,
      }),
    );
  }

  pushRecords(records: unknown[]) {
    return this.http.post('/sync/push').send({ records });
  }

  pullPage(query: { since?: string; limit?: number } = {}) {
    return this.http.get('/sync/pull').query(query);
  }

  async pullRecords(since?: string) {
    return (await this.pullPage({ since }).expect(200)).body.records;
  }

  async getCursor(): Promise<string> {
    return (await this.pullPage().expect(200)).body.cursor;
  }

  uploadPhoto(id: string, content: Buffer) {
    return this.http
      .post('/media')
      .query({ id })
      .type('application/octet-stream')
      .send(content);
  }

  downloadPhoto(id: string) {
    return this.http.get(`/media/${id}`);
  }
}
