import { useState } from 'react';
import { Linking, Platform } from 'react-native';

import { SwitchField } from '@/components/fields/SwitchField';
import { Callout } from '@/components/patterns/Callout';
import { Section } from '@/components/patterns/Section';
import { Button } from '@/components/primitives/Button';
import { useAccount } from '@/features/account/use-account';
import { useAction } from '@/hooks/use-action';
import { text } from '@/localization';

import { savePreference } from '../preferences-source';
import { isPushAllowed, requestPushPermission } from '../push-token';
import { DAILY_ALERT_LIMIT } from '../push.logic';
import { DEFAULT_PREFERENCES, type Preferences } from '../settings.collection';
import { usePreferences } from '../use-notices';
import { askForPush, usePushAllowed } from '../use-push';

type SwitchName = Exclude<keyof Preferences, 'noticesReadAt'>;

function PreferenceSwitch({ name, hint }: { name: SwitchName; hint?: string }) {
  const { userId } = useAccount();
  const preferences = usePreferences().data ?? DEFAULT_PREFERENCES;
  // Shown until the stored value agrees, so that the switch does not spring back while it saves.
  const [wanted, setWanted] = useState<boolean | null>(null);
  if (wanted === preferences[name]) setWanted(null);
  const save = useAction((on: boolean) => {
    setWanted(on);
    return savePreference(userId, name, on).catch((error: unknown) => {
      setWanted(null);
      throw error;
    });
  });
  return (
    <SwitchField
      label={text.notices.switches[name]}
      hint={hint}
      value={wanted ?? preferences[name]}
      onChange={save.run}
    />
  );
}

export function NotificationSettings() {
  const { role } = useAccount();
  const allow = useAction(async () => {
    await requestPushPermission();
    if (await isPushAllowed()) askForPush();
    else await Linking.openSettings();
  });
  return (
    <Section title={text.notices.title}>
      {usePushAllowed() === false && Platform.OS !== 'web' && (
        <Callout message={text.notices.pushOff}>
          <Button look="bare" label={text.notices.allowPush} onPress={allow.run} />
        </Callout>
      )}
      <PreferenceSwitch name="pushMessages" />
      <PreferenceSwitch name="pushNotices" />
      {role === 'instructor' && (
        <PreferenceSwitch name="jobAlerts" hint={text.notices.alertsHint(DAILY_ALERT_LIMIT)} />
      )}
    </Section>
  );
}
