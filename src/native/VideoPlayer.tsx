import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import Video from 'react-native-video';

import type {VideoPlayerProps} from '@sotto/lib/services/ads';

export function VideoPlayer({
  uri,
  isPaused,
  isMuted,
  onProgress,
  onEnd,
  onError,
}: VideoPlayerProps): ReactNode {
  return (
    <Video
      source={{uri}}
      paused={isPaused}
      muted={isMuted}
      resizeMode="contain"
      onProgress={({currentTime}) => onProgress(currentTime)}
      onEnd={onEnd}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
