import type {AdKind, VideoPlayerProps} from '@sotto/lib/services/ads';
import type {SharedFile} from '@sotto/lib/services/sharing';

export type PushCall =
  | {method: 'register'; token: string}
  | {method: 'notifyNewMessage'; ownerId: string};

/** The type of one entry in each list of records. */
export interface RecordEntries {
  /** The notifications on display. `messageId` is null for a test notification. */
  notifications: {messageId: string | null};
  pushCalls: PushCall;
  copiedTexts: string;
  sharedLinks: string;
  sharedFiles: SharedFile;
  savedImageUris: string;
  temporaryFileUris: string;
  reportedErrors: unknown;
  adRequests: AdKind;
}

type RecordLists = {[Name in keyof RecordEntries]: RecordEntries[Name][]};

/** The observable effects of the app on the fakes. */
export interface Records extends RecordLists {
  isBackgroundFetchRunning: boolean;
  isForegroundServiceRunning: boolean;
  isSplashScreenVisible: boolean;
  hasOpenedSystemSettings: boolean;
  /** The props of the mounted video player. */
  videoPlayer: VideoPlayerProps | null;
}

export const INITIAL_RECORDS: Records = {
  notifications: [],
  pushCalls: [],
  copiedTexts: [],
  sharedLinks: [],
  sharedFiles: [],
  savedImageUris: [],
  temporaryFileUris: [],
  reportedErrors: [],
  adRequests: [],
  isBackgroundFetchRunning: false,
  isForegroundServiceRunning: false,
  isSplashScreenVisible: true,
  hasOpenedSystemSettings: false,
  videoPlayer: null,
};
