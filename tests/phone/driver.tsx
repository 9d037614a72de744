import { expect } from '@jest/globals';
import { configure, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';

import { App } from '@/navigation/App';
import { SAMPLE_PASSWORD } from '@/dev/sample/people';

// The emulator now and then garbles a gRPC stream (firebase-tools issue 8654), and Firestore waits up to 90 s to reconnect.
configure({ asyncUtilTimeout: 100_000 });

type Name = string | RegExp;

const isLayer = ({ type, props }) =>
  typeof type === 'string' &&
  (type === 'Modal' || props.role === 'alertdialog' || props.testID === 'focused-screen');
const front = () => within(screen.UNSAFE_root.findAll(isLayer).at(-1));
/** The library's own `findBy` prints the whole tree at each try, which starves the app of time. */
const first = <Found,>(wanted: Name, query: () => Found[]) =>
  waitFor(() => {
    const [found] = query();
    if (!found) throw new Error(`"${wanted}" is not on the screen.`);
    return found;
  });

const control = (name: Name) =>
  first(name, () => front().queryAllByRole(/^(button|checkbox|radio|tab)$/, { name, disabled: false }));

/** The whole app under a phone's preset, against the emulators. */
export const phone = {
  start() {
    render(<App />);
    // Listeners change the screen at any time, as they do on a phone.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  },
  sees: (words: Name) => first(words, () => front().queryAllByText(words, { exact: false })),
  loaded: () => waitFor(() => expect(front().queryAllByRole('progressbar').length).toBe(0)),
  tab: async (name: string) => fireEvent.press(await screen.findByTestId(`tab-${name}`)),
  tapFirst: async (name: Name) => void fireEvent.press(await control(name)),
  /** By its label, since the testing library does not know Android's switch by its role. */
  switchOn: async (label: Name) =>
    fireEvent(await first(label, () => front().queryAllByLabelText(label)), 'valueChange', true),
  async tap(...names: Name[]) {
    for (const name of names) await phone.tapFirst(name);
  },
  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values))
      fireEvent.changeText(await first(label, () => front().queryAllByLabelText(label)), value);
  },
  async signIn(email: string, arrives = () => screen.findByTestId('tab-Profile')) {
    await phone.tap('Sign in');
    await phone.fill({ 'E-mail address': email, Password: SAMPLE_PASSWORD });
    await phone.tap('Sign in');
    await arrives();
  },
  async signOut() {
    await phone.tab('Profile');
    await phone.tap('Sign out');
    await phone.sees('Pilates work that fits your week');
  },
};
