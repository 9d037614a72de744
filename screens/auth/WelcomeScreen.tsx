import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { ScrollView } from 'react-native';

import { Backdrop } from '@/components/patterns/Backdrop';
import { Callout } from '@/components/patterns/Callout';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Caption } from '@/components/primitives/Caption';
import { Card } from '@/components/primitives/Card';
import { Icon } from '@/components/primitives/Icon';
import { Inline, Stack } from '@/components/primitives/Layout';
import { CORNER, SPACE } from '@/constants/tokens';
import { useWaitingLink } from '@/features/links/link-store';
import { text } from '@/localization';

import type { ScreenProps } from '../routes';

const PROMISE_ICONS = {
  week: 'calendar-outline',
  cover: 'people-outline',
  booking: 'shield-checkmark-outline',
} as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const hasLink = useWaitingLink().path !== null;

  return (
    <Backdrop testID={useIsFocused() ? 'focused-screen' : undefined}>
      <ScrollView
        tabIndex={0}
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'center',
          gap: SPACE.lg,
          padding: SPACE.xxl,
        }}
      >
        <Image
          source={require('@/assets/icon.png')}
          accessibilityLabel={text.account.appName}
          style={{ width: 72, height: 72, borderRadius: CORNER.sheet }}
        />
        <AppText kind="display" role="heading">
          {text.account.welcome}
        </AppText>
        <Card>
          {(['week', 'cover', 'booking'] as const).map((promise) => (
            <Inline key={promise} gap="md">
              <Icon name={PROMISE_ICONS[promise]} color="accent" size={26} />
              <Caption {...text.account.promises[promise]} />
            </Inline>
          ))}
        </Card>
      </ScrollView>
      <Stack gap="sm" style={{ padding: SPACE.xxl, paddingTop: 0 }}>
        {hasLink && <Callout icon="link-outline" message={text.sharing.signInToOpen} />}
        <Button label={text.account.signUp} onPress={() => navigation.navigate('SignUp')} />
        <Button look="tinted" label={text.account.signIn} onPress={() => navigation.navigate('SignIn')} />
      </Stack>
    </Backdrop>
  );
}
