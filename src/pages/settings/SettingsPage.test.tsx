import {act, screen} from '@testing-library/react-native';

import {pressButton} from '../../../test/presses';
import {findButton, getButton} from '../../../test/queries';
import {renderSetting, renderSettingsTab} from '../../../test/renderSettings';
import {advanceTime} from '../../../test/timers';

it.each([
  'Handle, sam_q',
  'Filtered words, 2',
  'Pause, Off',
  'Blocked senders, 3',
  'Appearance, System',
])('shows the row "%s"', async name => {
  await renderSettingsTab({
    owner: {filterTerms: ['idiot', 'loser'], blockedSenderCount: 3},
  });

  expect(getButton(name)).toBeOnTheScreen();
});

describe('Export my data', () => {
  it('passes one JSON file to the share sheet', async () => {
    const {device} = await renderSetting('Export my data');

    expect(device.records.sharedFiles).toEqual([
      {
        uri: expect.stringMatching(/sotto-export-2027-03-10\.json$/),
        mimeType: 'application/json',
      },
    ]);
  });

  it('is busy during the download', async () => {
    const {services} = await renderSettingsTab();
    jest
      .spyOn(services.fileStore, 'downloadFile')
      .mockReturnValue(new Promise(() => {}));

    await pressButton('Export my data');

    expect(
      await screen.findByRole('button', {name: 'Export my data', busy: true}),
    ).toBeDisabled();
  });

  it('shows an error when the download fails', async () => {
    const {services} = await renderSettingsTab();
    jest
      .spyOn(services.fileStore, 'downloadFile')
      .mockRejectedValue(new Error('Connection reset'));

    await pressButton('Export my data');

    expect(
      await screen.findByText(/We couldn’t export your data/),
    ).toBeOnTheScreen();
  });

  it('is disabled with an explanation while offline', async () => {
    const {device} = await renderSettingsTab();

    await act(() => device.setSwitches({network: 'offline'}));

    expect(getButton('Export my data')).toBeDisabled();
    expect(screen.getByText('Available when you’re online.')).toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  it('returns to Welcome', async () => {
    await renderSetting('Sign out');

    await pressButton('Sign out of this phone');

    expect(getButton('Get my link')).toBeOnTheScreen();
  });

  it('clears the cache', async () => {
    const {services} = await renderSetting('Sign out');

    await pressButton('Sign out of this phone');
    await advanceTime(2000);

    expect(services.accountStore.getItem('queryCache')).toBeNull();
  });

  it('works offline', async () => {
    const {device} = await renderSetting('Sign out');
    await act(() => device.setSwitches({network: 'offline'}));

    await pressButton('Sign out of this phone');

    expect(await findButton('Get my link')).toBeOnTheScreen();
  });
});
