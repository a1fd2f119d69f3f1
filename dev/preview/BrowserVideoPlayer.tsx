import {type CSSProperties, type ReactNode, useEffect, useRef} from 'react';

import type {VideoPlayerProps} from '@sotto/lib/services/ads';

export function BrowserVideoPlayer({
  uri,
  isPaused,
  isMuted,
  onProgress,
  onEnd,
  onError,
}: VideoPlayerProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (isPaused) {
      videoRef.current?.pause();
    } else if (videoRef.current?.readyState) {
      videoRef.current.play();
    }
  }, [isPaused]);

  return (
    <video
      ref={videoRef}
      src={uri}
      muted={isMuted}
      playsInline
      onCanPlay={isPaused ? undefined : event => event.currentTarget.play()}
      onTimeUpdate={event => onProgress(event.currentTarget.currentTime)}
      onEnded={onEnd}
      onError={onError}
      style={videoStyle}
    />
  );
}

const videoStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};
