import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScroll } from '@/components/fields/FormScroll';
import { Callout } from '@/components/patterns/Callout';
import { EmptyState } from '@/components/patterns/EmptyState';
import { Loaded } from '@/components/patterns/Loaded';
import { Screen } from '@/components/patterns/Screen';
import { IconButton } from '@/components/primitives/IconButton';
import { SPACE } from '@/constants/tokens';
import { useAccount } from '@/features/account/use-account';
import { Composer } from '@/features/messaging/components/Composer';
import { MessageList } from '@/features/messaging/components/MessageList';
import { useConversation } from '@/features/messaging/use-threads';
import { askForPush } from '@/features/notifications/use-push';
import { ReportButton } from '@/features/safety/components/ReportButton';
import { ReportSheet } from '@/features/safety/components/ReportSheet';
import { SafetyMenu } from '@/features/safety/components/SafetyMenu';
import { useHiddenUsers } from '@/features/safety/use-blocks';
import { text } from '@/localization';

import { ifStillHere, openProfile, type ScreenProps } from '../routes';

export function ThreadScreen({ route, navigation }: ScreenProps<'Thread'>) {
  const { otherId, name } = route.params;
  const { role } = useAccount();
  const { threadId, counterpart, messages, bubbles } = useConversation(otherId, name);
  const closed = useHiddenUsers().data?.includes(otherId) || counterpart.deleted;
  const [reportedId, setReportedId] = useState<string | null>(null);

  const actions = !closed && (
    <>
      <IconButton
        icon="person-circle-outline"
        label={text.messages.viewProfile}
        onPress={() => openProfile(navigation, role, otherId)}
      />
      <SafetyMenu
        otherId={otherId}
        name={counterpart.name}
        onBlocked={ifStillHere(navigation, navigation.popToTop)}
      />
    </>
  );

  return (
    <Screen title={counterpart.name} actions={actions}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={useSafeAreaInsets().top}
        style={{ flex: 1 }}
      >
        {bubbles.length === 0 ? (
          <FormScroll liftedAboveKeyboard>
            <Loaded from={messages} nested>
              {() => (
                <EmptyState
                  icon="chatbubbles-outline"
                  title={text.messages.none}
                  body={closed ? '' : text.messages.sayHello}
                />
              )}
            </Loaded>
          </FormScroll>
        ) : (
          <MessageList threadId={threadId} messages={messages} bubbles={bubbles} onReport={setReportedId} />
        )}
        {closed ? (
          <View style={{ padding: SPACE.lg }}>
            <Callout tone="neutral" message={text.messages.closed}>
              <ReportButton otherId={otherId} />
            </Callout>
          </View>
        ) : (
          <Composer threadId={threadId} onSent={askForPush} />
        )}
      </KeyboardAvoidingView>
      {reportedId !== null && (
        <ReportSheet
          target={{ targetType: 'message', targetId: `${threadId}/${reportedId}` }}
          onClose={() => setReportedId(null)}
        />
      )}
    </Screen>
  );
}
