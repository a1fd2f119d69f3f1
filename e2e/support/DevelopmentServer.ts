import {randomBytes} from 'node:crypto';

import axios, {type AxiosInstance} from 'axios';

import {type ApiClient, createApiClient} from '@sotto/lib/api/client';

import {createMemoryTokenStore} from '../../dev/fakes/storage';

const SEND_INTERVAL_SECONDS = 600;

export interface Owner {
  id: string;
  email: string;
  password: string;
  handle: string;
  link: string;
  token: string;
  /** The app's API client, signed in as this owner. */
  api: ApiClient;
}

/** Calls the public and the development-only routes of a running server. */
export class DevelopmentServer {
  private readonly httpClient: AxiosInstance;

  constructor(readonly url: string) {
    this.httpClient = axios.create({baseURL: url});
  }

  async createOwner(): Promise<Owner> {
    const name = `owner_${randomBytes(4).toString('hex')}`;
    const password = randomBytes(8).toString('hex');
    const {data} = await this.httpClient.post('/_dev/accounts', {
      email: `${name}@example.com`,
      password,
      handle: name,
    });
    const {id, email, handle, link} = data.account;
    const api = createApiClient({
      baseUrl: this.url,
      tokenStore: createMemoryTokenStore(data.token),
    });
    return {id, email, password, handle, link, token: data.token, api};
  }

  /** Resolves to the reply token. */
  async sendMessage(handle: string, text: string): Promise<string> {
    const {data} = await this.httpClient.post(`/s/${handle}/messages`, {text});
    return data.replyToken;
  }

  /** Advances the clock between sends, to stay under the sender limit. */
  async sendMessages(handle: string, texts: string[]): Promise<void> {
    for (const text of texts) {
      await this.advanceClock(SEND_INTERVAL_SECONDS);
      await this.sendMessage(handle, text);
    }
  }

  async readMailedCode(email: string): Promise<string> {
    const {data} = await this.httpClient.get('/_dev/outbox');
    const latestMail = data.items.findLast(mail => mail.recipient === email);
    if (!latestMail) {
      throw new Error(`The outbox has no mail with recipient "${email}"`);
    }
    return latestMail.body.match(/\b\d{6}\b/)[0];
  }

  async listReports(): Promise<
    {messageId: string; reason: string; state: string}[]
  > {
    const {data} = await this.httpClient.get('/_dev/reports');
    return data.items;
  }

  async advanceClock(advanceSeconds: number): Promise<void> {
    await this.httpClient.post('/_dev/clock', {advanceSeconds});
  }

  async resetClockAndThrottles(): Promise<void> {
    await this.httpClient.post('/_dev/reset');
  }
}
