import { expect, it, jest } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { requestPermissionsAsync } from 'expo-notifications';
import moment from 'moment-timezone';
import { Platform } from 'react-native';

import { clearDatabase } from '@/dev/local/emulator-data';
import { SAMPLE_PASSWORD } from '@/dev/sample/people';
import { MONDAY } from '@/tests/support/dates';

import { phone } from './driver';

const mockCityListParsed = jest.fn();
jest.mock('@/features/places/data/cities.json', () => {
  mockCityListParsed();
  return jest.requireActual('@/features/places/data/cities.json');
});

async function signUp(role: string) {
  const email = `${role}${Date.now()}@example.com`;
  await phone.tap('Create account');
  await phone.fill({ 'E-mail address': email, Password: SAMPLE_PASSWORD });
  await phone.switchOn(/^I accept/);
  await phone.tap('Create account', role, 'Continue', /city: /i);
  await phone.fill({ 'Search for a city': 'byron bay' });
  await phone.tap('Byron Bay');
  return email;
}

/** The phone has flown to Tokyo since the app started. */
async function pickNatively(field: RegExp, wallTime: string) {
  const picked = ({ timeZoneName = 'Asia/Tokyo' }) => moment.tz(wallTime, timeZoneName).toDate();
  if (Platform.OS === 'android') {
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
    await phone.tap(field);
    const [options] = open.mock.lastCall;
    return void act(() => options.onValueChange({}, picked(options)));
  }
  await phone.tap(field);
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  fireEvent(picker, 'valueChange', {}, picked(picker.props));
  await phone.tap('Done');
}

it('goes from two sign-ups to a booked class', async () => {
  await clearDatabase();
  phone.start();
  await phone.sees('Pilates work');
  expect(mockCityListParsed).not.toHaveBeenCalled();

  const studio = await signUp('Studio');
  await phone.fill({ 'Studio name': 'Bay Pilates' });
  await phone.tap('Save profile', 'Post a job', 'One day');
  await phone.fill({ Title: 'Sunrise cover', Description: 'One early reformer class by the sea.' });
  await pickNatively(/^Date: /, `${MONDAY}T00:30`);
  await pickNatively(/^Class 1 starts: /, `${MONDAY}T07:00`);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  await phone.tap('Publish');
  await phone.sees('0 of 1 covered');
  expect(requestPermissionsAsync).toHaveBeenCalled();
  await phone.signOut();

  const instructor = await signUp('Instructor');
  await phone.fill({ Name: 'Matilda Shaw', Headline: 'Reformer teacher' });
  await phone.tap('Reformer', 'Temporary', 'Publish');
  await phone.tab('Schedule');
  await phone.tap('Mornings', 'Fill my schedule', 'Sunrise cover');
  await phone.sees('Fits 1 of 1 class');
  await phone.sees(/^Mon · 0?7:00/);
  await phone.tap('Apply', 'Send application');
  await phone.sees('You already applied');
  await phone.tap('Back', 'Back');
  await phone.signOut();

  await phone.signIn(studio);
  await phone.tap('1 new', 'Hire', 'Book 1 class');
  await phone.sees('1 of 1 covered');
  await phone.tap('Back');
  await phone.signOut();

  await phone.signIn(instructor);
  await phone.tab('Applications');
  await phone.sees('Booked for 1 class');
});
