import {type ApiClient, createApiClient} from '@sotto/lib/api/client';
import type {Schemas} from '@sotto/lib/api/types';
import type {SessionEndReason} from '@sotto/lib/services/network';

import bannerManifest from '../ads/banner.json';
import videoManifest from '../ads/video.json';
import type {Backend} from '../fakes/createFakeServices';
import {createMemoryTokenStore} from '../fakes/storage';
import {createAdapter} from './adapter';
import {Database} from './Database';
import {FaultInjector, type Faults} from './FaultInjector';
import type {Owner, Session, StoredMessage} from './models';
import {dispatchRequest, type ServerRequest} from './router';
import {deliverMessage} from './routes/senders';
import type {RouteName} from './routeTypes';
import {type OwnerSeed, seedOwner} from './seeding';
import {PUBLIC_URL} from './serializers';
import {SocketServer} from './SocketServer';

function createAd(
  manifest: typeof bannerManifest | typeof videoManifest,
  mediaBaseUrl: string,
): Schemas['Ad'] {
  const {kind, file, ...details} = manifest;
  return {
    id: kind,
    durationSeconds: null,
    mediaUrl: `${mediaBaseUrl}/${file}`,
    ...details,
  };
}

/** A fake of the Flask server. The contract suite keeps the two in agreement. */
export class InMemoryServer {
  readonly database: Database;
  readonly sockets: SocketServer;
  private readonly requests: ServerRequest[] = [];
  private readonly faultInjector = new FaultInjector();

  /** `mediaBaseUrl` is the URL that serves the files in dev/ads. */
  constructor(mediaBaseUrl: string = PUBLIC_URL) {
    this.database = new Database({
      banner: createAd(bannerManifest, mediaBaseUrl),
      video: createAd(videoManifest, mediaBaseUrl),
    });
    this.sockets = new SocketServer(this.database);
  }

  seedOwner(seed: OwnerSeed = {}): Owner {
    return seedOwner(this.database, seed);
  }

  /** Returns the token of a new session. */
  startSession(owner: Owner, kind: Session['kind'] = 'phone'): string {
    return this.database.addSession(owner, kind).token;
  }

  endSessions(owner: Owner, reason: SessionEndReason): void {
    this.sockets.endSessions(this.database.listSessions(owner), reason);
  }

  /** Stores a message and emits its events, without the filter, pause and rate rules. */
  deliverMessage(owner: Owner, text: string): StoredMessage {
    return deliverMessage(this, owner, text);
  }

  /** Replaces all faults. A hanging request continues when its fault is removed. */
  setFaults(faults: Faults): void {
    this.faultInjector.setFaults(faults);
  }

  listRequests(route: RouteName): ServerRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  createBackend(token: string | null = null): Backend {
    const tokenStore = createMemoryTokenStore(token);
    return {
      baseUrl: PUBLIC_URL,
      tokenStore,
      liveUpdates: this.sockets.createLiveUpdates(tokenStore),
      adapter: createAdapter(async (request, timeoutMs) => {
        this.requests.push(request);
        await this.faultInjector.applyFault(request.route, timeoutMs);
        return dispatchRequest(this, request);
      }),
    };
  }

  /** Returns a client for another device, or for a sender when `token` is null. */
  createApiClient(token: string | null = null): ApiClient {
    return createApiClient(this.createBackend(token));
  }
}
