import { beforeAll, expect, it, jest } from '@jest/globals';
import { captureException } from '@sentry/react-native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Modal, Platform, Share } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { CrashGuard } from '@/components/patterns/CrashGuard';
import { AppText } from '@/components/primitives/AppText';
import { clearDatabase, loadSampleData } from '@/dev/local/emulator-data';
import { SAMPLE_SIGN_INS } from '@/dev/sample/people';
import { TOURS } from '@/e2e/support/tour';
import { storeAdapter } from '@/features/purchases/store-adapter';
import { text } from '@/localization';

import { phone } from './driver';

const { instructor: maya, studio: northlight } = SAMPLE_SIGN_INS;

beforeAll(async () => {
  await clearDatabase();
  await loadSampleData();
});

/** Makes a function that fails if the native stack has reordered its screens since it was last called. */
function watchStackOrder() {
  let before: string[] = [];
  return () => {
    const now = screen.UNSAFE_getAllByType(ScreenStackItem).map(({ props }) => props.screenId);
    const kept = before.filter((id) => now.includes(id));
    expect(now.slice(0, kept.length)).toEqual(kept);
    before = now;
    return now.length;
  };
}

it.each(TOURS)('draws every screen that %s sees', async (_who, person, tour) => {
  phone.start();
  const expectOrderKept = watchStackOrder();
  if (person) await phone.signIn(person.email);
  await tour(
    phone,
    async () => {
      await phone.loaded();
      expect(screen.queryByText(text.common.couldNotLoad)).toBeNull();
      expectOrderKept();
    },
    { hasStore: false },
  );
  if (person) await phone.signOut();
  expect(captureException).not.toHaveBeenCalled();
});

it('opens a tapped push, from a cold start too, and only for its own account', async () => {
  const push = (userId: string, target: object) => ({
    notification: { request: { content: { data: { userId, target } } } },
  });
  const tapPush = (response: object) =>
    act(() => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response));
  const invitation = { kind: 'invited', jobId: `${northlight.id}-1` };
  phone.start();
  await phone.signIn(maya.email);
  tapPush(push('someone-else', invitation));
  await phone.sees('Openings');
  tapPush(push(maya.id, invitation));
  await phone.sees('invited you to apply');

  screen.unmount();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    push(maya.id, { kind: 'message', senderId: 'hundred-co' }),
  );
  phone.start();
  await phone.sees('Are you free for a short call');
  const { handleNotification } = Notifications.setNotificationHandler.mock.lastCall[0];
  const bannerFrom = async (senderId: string) =>
    (await handleNotification(push(maya.id, { kind: 'message', senderId }).notification)).shouldShowBanner;
  expect([await bannerFrom('hundred-co'), await bannerFrom(northlight.id)]).toEqual([false, true]);
  await phone.tap('Back');
  await phone.signOut();
  await waitFor(() => expect(Notifications.setBadgeCountAsync).toHaveBeenLastCalledWith(0));
});

it('goes from a conversation to its studio and back without reordering the stack', async () => {
  const expectOrderKept = watchStackOrder();
  phone.start();
  await phone.signIn(maya.email);
  await phone.tab('Messages');

  const depths = [];
  for (const name of [/Northlight/, 'View profile', 'Message', 'View profile']) {
    await phone.tap(name);
    depths.push(expectOrderKept());
  }
  expect(depths).toEqual([2, 3, 4, 5]);
  await phone.tap('Back', 'Back', 'Back', 'Back');
  await phone.signOut();
});

it('opens a link that starts the app once she has signed in, and one that comes later', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(`pilatesjobs://job/${northlight.id}-1`);
  const listen = jest.spyOn(Linking, 'addEventListener').mockClear();
  phone.start();
  await phone.sees('and the link will open');
  await phone.signIn(maya.email, () => phone.sees('Weekend reformer teacher'));
  await phone.tap('Share this job');
  expect(share).toHaveBeenLastCalledWith({
    message: expect.stringMatching(new RegExp(`is hiring: .*\\n.*/links/job/${northlight.id}-1$`)),
  });

  act(() =>
    listen.mock.calls.forEach(([, listener]) => listener({ url: 'pilatesjobs://studio/meltemi-retreats' })),
  );
  await phone.sees('Island season');
  await phone.tap('Back', 'Back');
  await phone.signOut();
});

it('asks before the back button closes a sheet with typed text', async () => {
  phone.start();
  await phone.signIn(maya.email);
  await phone.tap(/Fits \d/, 'Apply');
  await phone.fill({ 'Cover note': 'A long note' });
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await phone.tap('Keep editing');
  expect(screen.getByDisplayValue('A long note')).toBeTruthy();
});

it('hands a statement to the share sheet, and an address to the maps app', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  phone.start();
  await phone.tap(/Featured/, /Open in maps/);
  expect(openURL).toHaveBeenCalledWith(
    expect.stringMatching(
      Platform.OS === 'ios' ? /^https:\/\/maps.apple.com\/\?q=\d+%20/ : /^geo:0,0\?q=\d+%20/,
    ),
  );

  await phone.tap('Back');
  await phone.tab('Profile');
  await phone.tap(/^Monthly statement/, 'Next month', 'Share the whole month');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('Northlight Pilates') });
});

it('reports a screen that crashes, and lets the user carry on', () => {
  for (const level of ['error', 'warn']) jest.spyOn(console, level).mockImplementation(() => {});
  const state = { broken: true };
  function Fragile() {
    if (state.broken) throw new Error('Broken');
    return <AppText>Working again</AppText>;
  }
  render(
    <CrashGuard>
      <Fragile />
    </CrashGuard>,
  );
  expect(captureException).toHaveBeenCalledTimes(1);
  state.broken = false;
  fireEvent.press(screen.getByText('Retry'));
  expect(screen.getByText('Working again')).toBeTruthy();
});

it('offers no purchase in a build that lacks the native adapter', async () => {
  expect(storeAdapter).toBeNull();
  phone.start();
  await phone.tab('Profile');
  await phone.signOut();
  await phone.signIn(northlight.email);
  await phone.tap(/^Weekend reformer teacher$/, 'Manage job');
  await phone.sees('Post again');
  expect(screen.queryByText('Feature this job')).toBeNull();
  await phone.tap('Close', 'Back');
  await phone.tab('Profile');
  await phone.sees('Edit studio profile');
  expect(screen.queryByText('Purchases')).toBeNull();
});
