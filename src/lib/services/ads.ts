import type {Schemas} from '@sotto/lib/api/types';

export type Ad = Schemas['Ad'];
export type AdKind = 'banner' | 'video';

export interface AdSlot {
  /** Resolves to null when no ad of this `kind` is available. */
  load(kind: AdKind): Promise<Ad | null>;
  /** Starts one view of `videoAd`. The server honors `rewardToken` once, after the video's duration. */
  show(videoAd: Ad): Promise<{rewardToken: string}>;
}

/** The player fills its parent, has no controls and starts when it mounts. */
export interface VideoPlayerProps {
  uri: string;
  isPaused: boolean;
  isMuted: boolean;
  onProgress: (positionSeconds: number) => void;
  onEnd: () => void;
  onError: () => void;
}
