import { fakeFileModules } from '@test/native/file-modules';
import { settle, testApp } from '@test/test-app';
import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createAppStore } from '@/store/app-store';
import { StoreContext } from '@/store/hooks';

import { ExportButton } from './export-button';

const phone = fakeFileModules();
const { deviceBackupFiles: backupFiles } = jest.requireActual(
  '@/services/backup-files/device-backup-files'
);

const onFailure = jest.fn();
let state;

beforeEach(async () => {
  phone.reset();
  onFailure.mockClear();
  const { services } = testApp({ sample: 3 }).phone;
  const store = createAppStore({ ...services, backupFiles });
  state = store.state.getState;
  await renderAsync(
    <StoreContext value={store}>
      <ExportButton label="Export first" onFailure={onFailure} />
    </StoreContext>
  );
});

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(settle);
}

async function expectFailure(button, message) {
  const { device } = state().journal;
  await press(button);
  expect(state().toast).toMatchObject({
    isError: true,
    text: expect.stringContaining(message),
  });
  expect(onFailure).toHaveBeenCalledTimes(1);
  expect(state().journal.device).toEqual(device);
}

it('opens the share sheet in one tap, and claims nothing of what came of it', async () => {
  await press('Export first');

  expect(phone.shared[0].name).toBe('daresay-backup-2027-01-21.json');
  expect(JSON.parse(phone.shared[0].text).attempts).toHaveLength(3);
  expect(state().toast).toBeNull();
  expect(state().journal.device.lastSavedOn).toBeNull();
});

it.each([
  [{ freeBytes: 100 }, 'Free up some space'],
  [{ isReadOnly: true }, "The backup file couldn't be written"],
  [{ failsToOpen: true }, "The share sheet didn't open"],
])('with %j says: %s', async (fault, message) => {
  Object.assign(phone, fault);
  await expectFailure('Export first', message);
});

if (Platform.OS === 'ios') {
  it('offers no folder, since the sheet has Save to Files', () => {
    expect(screen.getAllByRole('button')).toHaveLength(1);
  });
} else {
  it('saves to a folder, beside an earlier backup of the same day', async () => {
    await press('Save to a folder');
    await press('Saved to your folder');

    const saved = phone.saved();
    expect(Object.keys(saved)).toEqual([
      'daresay-backup-2027-01-21.json',
      'daresay-backup-2027-01-21 (1).json',
    ]);
    expect(JSON.parse(Object.values(saved)[1]).attempts).toHaveLength(3);
    expect(state().toast.text).toBe('Your backup is saved in that folder.');
    expect(state().journal.device.lastSavedOn).toBe('2027-01-21');
  });

  it('says and records nothing when the folder pick is cancelled', async () => {
    const { device } = state().journal;
    phone.cancels = true;
    await press('Save to a folder');

    expect([phone.opened, phone.disk.size]).toEqual([['folder picker'], 0]);
    expect(state().toast).toBeNull();
    expect(state().journal.device).toEqual(device);
    expect(onFailure).not.toHaveBeenCalled();
    expect(
      screen.getByRole('button', { name: 'Save to a folder' })
    ).toBeEnabled();
  });

  it.each([
    [{ isReadOnly: true }, "couldn't be saved in that folder"],
    [{ freeBytes: 100 }, "couldn't be saved in that folder"],
    [{ failsToOpen: true }, "didn't show its folders"],
  ])('with %j leaves no file and says: %s', async (fault, message) => {
    Object.assign(phone, fault);
    await expectFailure('Save to a folder', message);
    expect(phone.saved()).toEqual({});
  });
}
