import {randomBytes} from 'node:crypto';

import type {ApiClient} from '@sotto/lib/api/client';
import type {LiveEvents, Unsubscribe} from '@sotto/lib/services/network';

import type {Owner} from '../support/DevelopmentServer';
import {expect, test as baseTest} from '../support/fixtures';
import {createFlaskTarget, createInMemoryTarget, type Target} from './targets';

export {expect};

const EVENT_NAMES: (keyof LiveEvents)[] = [
  'connect',
  'unauthorized',
  'message:created',
  'messages:changed',
  'account:changed',
  'pairing:changed',
  'session:ended',
  'notification',
];

interface RecordedEvent {
  name: keyof LiveEvents;
  payload?: unknown;
}

export interface ContractOptions {
  targetName: 'flask' | 'in-memory';
}

interface Fixtures {
  target: Target;
  /** A client with no token. */
  publicApi: ApiClient;
  /** Requests a mailed code and returns it. */
  requestCode: (email: string) => Promise<string>;
  /** Signs up and claims a handle, through the same routes as the app. */
  createOwner: () => Promise<Owner>;
  /** Sends to `owner` and returns the reply token. */
  sendMessage: (text: string) => Promise<string>;
  /** "Fav movie?", in `owner`'s inbox. */
  message: {id: string; replyToken: string};
  /** A browser that is paired with `owner`. */
  viewer: {token: string; api: ApiClient};
  /** Opens a socket and returns the growing list of its events. */
  recordEvents: (token: string) => Promise<RecordedEvent[]>;
}

export function generateName(): string {
  return `user_${randomBytes(4).toString('hex')}`;
}

export const test = baseTest.extend<ContractOptions & Fixtures>({
  targetName: ['flask', {option: true}],

  target: ({targetName, server}, provide) =>
    provide(
      targetName === 'flask'
        ? createFlaskTarget(server)
        : createInMemoryTarget(),
    ),

  publicApi: ({target}, provide) => provide(target.createClient(null).api),

  requestCode: ({target, publicApi}, provide) =>
    provide(async email => {
      await publicApi.post('/auth/code', {body: {email}});
      return target.readMailedCode(email);
    }),

  createOwner: ({target, publicApi, requestCode}, provide) =>
    provide(async () => {
      const handle = generateName();
      const email = `${handle}@example.com`;
      const password = generateName();
      const code = await requestCode(email);
      const {token} = await publicApi.post('/auth/signup', {
        body: {email, password, code, hasAcceptedRules: true},
      });
      const {api} = target.createClient(token);
      const {id, link} = await api.post('/handles', {body: {handle}});
      return {id, email, password, handle, link: String(link), token, api};
    }),

  owner: async ({createOwner}, provide) => provide(await createOwner()),

  sendMessage: ({publicApi, owner: {handle}}, provide) =>
    provide(async text => {
      const {replyToken} = await publicApi.post('/s/{handle}/messages', {
        path: {handle},
        body: {text},
      });
      return replyToken;
    }),

  async message({owner, sendMessage}, provide) {
    const replyToken = await sendMessage('Fav movie?');
    const {items} = await owner.api.get('/messages');
    await provide({id: items[0]!.id, replyToken});
  },

  async viewer({target, publicApi, owner}, provide) {
    const {code} = await owner.api.post('/pair/code');
    const {token} = await publicApi.post('/pair/redeem', {body: {code}});
    await provide({token, api: target.createClient(token).api});
  },

  async recordEvents({target}, provide) {
    const subscriptions: Unsubscribe[] = [];
    await provide(async token => {
      const {liveUpdates} = target.createClient(token);
      const events: RecordedEvent[] = [];
      for (const name of EVENT_NAMES) {
        subscriptions.push(
          liveUpdates.subscribe(name, payload => events.push({name, payload})),
        );
      }
      await expect.poll(() => events.length).toBeGreaterThan(0);
      return events;
    });
    subscriptions.forEach(unsubscribe => unsubscribe());
  },
});
