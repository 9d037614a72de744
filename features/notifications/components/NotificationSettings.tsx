import { Linking, Platform } from 'react-native';

import { Callout } from '@/components/patterns/Callout';
import { Section } from '@/components/patterns/Section';
import { Button } from '@/components/primitives/Button';
import { useAccount } from '@/features/account/use-account';
import { useAction } from '@/hooks/use-action';
import { text } from '@/localization';

import { isPushAllowed, requestPushPermission } from '../push-token';
import { DAILY_ALERT_LIMIT } from '../push.logic';
import { askForPush, usePushAllowed } from '../use-push';
import { PreferenceSwitch } from './PreferenceSwitch';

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
