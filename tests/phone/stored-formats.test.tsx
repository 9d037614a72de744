import { expect, it } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { clearDatabase, loadSampleData } from '@/dev/local/emulator-data';
import { SAMPLE_SIGN_INS } from '@/dev/sample/people';

import format1 from '../cases/format-1.json';
import format2 from '../cases/format-2.json';
import format3 from '../cases/format-3.json';
import format4 from '../cases/format-4.json';
import format5 from '../cases/format-5.json';

import { phone } from './driver';

it.each([
  [1, format1],
  [2, format2],
  [3, format3],
  [4, format4],
  [5, format5],
])(
  'opens the filters, drafts, outbox and unsent availability that format %i left on a phone',
  async (_format, released) => {
    await clearDatabase();
    await loadSampleData();
    for (const [key, value] of Object.entries(released.device))
      await AsyncStorage.setItem(key, JSON.stringify(value));
    phone.start();
    await phone.signIn(SAMPLE_SIGN_INS.instructor.email);
    await phone.tap('Filters: Seasonal', 'Close');

    await phone.tab('Profile');
    await phone.tap('Edit résumé');
    await phone.loaded();
    expect(screen.getByDisplayValue('A draft bio')).toBeTruthy();
    await phone.tap('Back', 'Availability');
    expect(screen.getByRole('radio', { name: '50 km', checked: true })).toBeTruthy();
    await phone.tap('Back');

    await phone.tab('Messages');
    await phone.tap('Waiting in the outbox');
    expect(screen.getByDisplayValue('Half typed')).toBeTruthy();

    await phone.tap('Back');
    await phone.tab('Profile');
    await phone.tap('Sign out');
    await phone.sees(/\d drafts/);
    await phone.tap('Sign out anyway');
    await phone.sees('Pilates work that fits your week');
  },
);
