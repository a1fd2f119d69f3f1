import {type ComponentType, useEffect} from 'react';

import type {VideoPlayerProps} from '@sotto/lib/services/ads';

import type {FakeDevice} from './FakeDevice';

/** Draws nothing. A test reads the recorded props and calls their event handlers. */
export function createFakeVideoPlayer(
  device: FakeDevice,
): ComponentType<VideoPlayerProps> {
  return function FakeVideoPlayer(props) {
    useEffect(() => {
      device.setRecords({videoPlayer: props});
      return () => device.setRecords({videoPlayer: null});
    }, [props]);
    return null;
  };
}
