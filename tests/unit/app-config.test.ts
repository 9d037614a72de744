import { execFileSync } from 'node:child_process';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { PRODUCTION } from '@/tests/support/release-settings';

async function configWith(changes: object) {
  vi.resetModules();
  for (const [name, value] of Object.entries({ ...PRODUCTION, ...changes })) vi.stubEnv(name, value);
  return (await import('@/app.config')).default;
}

afterEach(() => vi.unstubAllEnvs());

describe('a production build', () => {
  it('knows no emulator', async () => {
    expect((await configWith({})).extra?.settings).toMatchObject({
      firebase: { projectId: 'live' },
      emulators: undefined,
    });
  });

  it.each([
    [{ FIREBASE_API_KEY: '', TERMS_URL: ' ' }, 'needs FIREBASE_API_KEY, TERMS_URL'],
    [{ FIREBASE_PROJECT_ID: 'demo-pilates-jobs' }, 'cannot use a demo- project'],
    [{ EAS_BUILD: 'true', APP_EMULATORS: '{}' }, 'cannot use the emulators'],
  ])('fails at build time with %j', (changes, message) =>
    expect(configWith(changes)).rejects.toThrow(message),
  );

  it('words each permission in every language', async () => {
    const { en, ...others } = (await configWith({})).locales;
    expect(Object.keys(others)).toEqual(['es', 'pt-BR']);
    for (const { ios } of Object.values(others)) {
      expect(Object.keys(ios).filter((key) => ios[key] && ios[key] !== en.ios[key])).toEqual(
        Object.keys(en.ios),
      );
    }
  });

  it('asks only for the permissions that it uses, explains each API that is linked, and is never mirrored', () => {
    const env = { ...process.env, ...PRODUCTION, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    const { ios, android } = JSON.parse(
      execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { env, encoding: 'utf8' }),
    )._internal.modResults;
    const granted = android.manifest.manifest['uses-permission'].filter(
      ({ $ }) => $['tools:node'] !== 'remove',
    );

    expect(
      Object.keys(ios.infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSRemindersFullAccessUsageDescription',
      'NSRemindersUsageDescription',
    ]);
    expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
    expect(android.strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
      _: 'false',
    });
    expect(granted.map(({ $ }) => $['android:name'].split('.').pop()).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'READ_CALENDAR',
      'VIBRATE',
      'WRITE_CALENDAR',
    ]);
  });
});
