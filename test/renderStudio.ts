import {fireEvent, screen} from '@testing-library/react-native';

import type {Scenario} from '../dev/scenario';
import {openTab} from './presses';
import {renderApp} from './renderApp';

export const PREVIEW_SIZE = {width: 390, height: 420};

/** Jest has no layout engine, and the studio draws its preview only after it has a size. */
export async function layOutStickerPreview(): Promise<void> {
  await fireEvent(screen.getByTestId('sticker-preview'), 'layout', {
    nativeEvent: {layout: PREVIEW_SIZE},
  });
}

export async function renderStudioPage(scenario?: Scenario) {
  const app = await renderApp(scenario);
  await openTab('Studio');
  await layOutStickerPreview();
  return app;
}
