import {fireEvent, render, screen} from '@testing-library/react-native';

import {VideoPlayer} from './VideoPlayer';

const VIDEO_URI = 'https://example.com/video.mp4';

/** Renders the library's own component, and returns the native view inside it. */
async function renderNativeView(props) {
  await render(<VideoPlayer uri={VIDEO_URI} {...props} />);
  return screen.container.queryAll(({type}) => type === 'RCTVideo')[0];
}

it('loads the URI over the network', async () => {
  const nativeView = await renderNativeView({});

  expect(nativeView.props.src).toMatchObject({uri: VIDEO_URI, isNetwork: true});
});

it.each([
  ['isPaused', 'paused'],
  ['isMuted', 'muted'],
])('passes %s as %s', async (propName, nativePropName) => {
  const nativeView = await renderNativeView({[propName]: true});

  expect(nativeView).toHaveProp(nativePropName, true);
});

it('reports the position in seconds', async () => {
  const onProgress = jest.fn();
  const nativeView = await renderNativeView({onProgress});

  await fireEvent(nativeView, 'videoProgress', {
    nativeEvent: {currentTime: 2.5, playableDuration: 6, seekableDuration: 8},
  });

  expect(onProgress).toHaveBeenCalledWith(2.5);
});

it.each([
  ['videoEnd', 'onEnd'],
  ['videoError', 'onError'],
])('reports %s to %s', async (eventName, handlerName) => {
  const handler = jest.fn();
  const nativeView = await renderNativeView({[handlerName]: handler});

  await fireEvent(nativeView, eventName, {nativeEvent: {}});

  expect(handler).toHaveBeenCalledTimes(1);
});
