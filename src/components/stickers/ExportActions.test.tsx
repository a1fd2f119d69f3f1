import {screen} from '@testing-library/react-native';
import {captureRef} from 'react-native-view-shot';

import {pressButton} from '../../../test/presses';
import {getButton} from '../../../test/queries';
import {renderStudioPage} from '../../../test/renderStudio';
import {advanceTime} from '../../../test/timers';

jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const FRAME_DURATION_MS = 17;

/** The capture starts on the frame after the press. */
async function exportSticker(buttonName: string) {
  await pressButton(buttonName);
  await advanceTime(FRAME_DURATION_MS);
}

beforeEach(() => {
  jest.mocked(captureRef).mockResolvedValue('iVBORw0KGgo=');
});

it('captures a PNG of 1080 by 1920 pixels', async () => {
  await renderStudioPage();

  await exportSticker('Save PNG');

  expect(captureRef).toHaveBeenCalledWith(
    expect.anything(),
    expect.objectContaining({
      format: 'png',
      sizeUnit: 'px',
      width: 1080,
      height: 1920,
    }),
  );
});

it('saves the sticker to the gallery', async () => {
  const {device} = await renderStudioPage();

  await exportSticker('Save PNG');

  expect(screen.getByText('Sticker saved')).toBeOnTheScreen();
  expect(device.records.savedImageUris).toEqual([
    expect.stringMatching(/\.png$/),
  ]);
});

it.each(['granted', 'denied'] as const)(
  'deletes the temporary file when permission is %s',
  async galleryPermission => {
    const {device} = await renderStudioPage({switches: {galleryPermission}});

    await exportSticker('Save PNG');

    expect(device.records.temporaryFileUris).toEqual([]);
  },
);

it('keeps only the file that was shared last', async () => {
  const {device} = await renderStudioPage();

  await exportSticker('Share');
  await exportSticker('Share');

  expect(device.records.temporaryFileUris).toEqual([
    device.records.sharedFiles[1].uri,
  ]);
});

it('offers the share sheet when permission is denied', async () => {
  const {device} = await renderStudioPage({
    switches: {galleryPermission: 'denied'},
  });

  await exportSticker('Save PNG');
  await exportSticker('Share instead');

  expect(device.records.sharedFiles).toMatchObject([{mimeType: 'image/png'}]);
});

it('ignores a second press during an export', async () => {
  jest.mocked(captureRef).mockReturnValue(new Promise(() => {}));
  await renderStudioPage();

  await exportSticker('Save PNG');
  await exportSticker('Share');

  expect(captureRef).toHaveBeenCalledTimes(1);
});

it('shows an error and allows a retry when the capture fails', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('Out of memory'));
  await renderStudioPage();

  await exportSticker('Save PNG');

  expect(screen.getByText(/We couldn’t export your sticker/)).toBeOnTheScreen();
  expect(getButton('Save PNG')).toBeEnabled();
});
