import type {ComponentType} from 'react';

import type {ApiClient} from '@sotto/lib/api/client';

import type {AdSlot, VideoPlayerProps} from './ads';
import type {Billing} from './billing';
import type {CrashReporter} from './crashReporter';
import type {FontLoader, SplashScreen} from './display';
import type {FileStore, Gallery} from './files';
import type {LiveUpdates, NetworkMonitor} from './network';
import type {BackgroundTask, Notifier, PushGateway} from './notifications';
import type {Clipboard, ShareSheet} from './sharing';
import type {KeyValueStore, TokenStore} from './storage';

/** The capabilities that both the phone app and the web viewer have. */
export interface Services {
  api: ApiClient;
  liveUpdates: LiveUpdates;
  networkMonitor: NetworkMonitor;
  tokenStore: TokenStore;
  /** Preferences that outlive sign-out. */
  deviceStore: KeyValueStore;
  /** The signed-in account's data. It is cleared when the session ends. */
  accountStore: KeyValueStore;
  clipboard: Clipboard;
  gallery: Gallery;
  fileStore: FileStore;
  /** Null in the viewer. */
  shareSheet: ShareSheet | null;
  /** Null on a phone, where fonts are linked into the app. */
  fontLoader: FontLoader | null;
}

export interface PhoneServices extends Services {
  shareSheet: ShareSheet;
  splashScreen: SplashScreen;
  crashReporter: CrashReporter;
  notifier: Notifier;
  pushGateway: PushGateway;
  backgroundFetch: BackgroundTask;
  /** Null on iOS. */
  foregroundService: BackgroundTask | null;
  /** Null on iOS. */
  adSlot: AdSlot | null;
  /** Null on iOS. */
  billing: Billing | null;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
