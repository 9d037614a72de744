import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';

import { CrashGuard } from '@/components/patterns/CrashGuard';
import { badgeLabel } from '@/components/primitives/CountBadge';
import { Icon } from '@/components/primitives/Icon';
import { TYPE } from '@/constants/tokens';
import { useAccount } from '@/features/account/use-account';
import { useUnread } from '@/features/messaging/use-unread';
import { pushTargetSchema } from '@/features/notifications/notice.logic';
import { onPushTapped } from '@/features/notifications/push-device';
import { usePalette } from '@/hooks/use-palette';
import { text } from '@/localization';
import { ApplicationsScreen } from '@/screens/instructor/ApplicationsScreen';
import { ScheduleScreen } from '@/screens/instructor/ScheduleScreen';
import { openTarget, type TabRoutes, useRoutes } from '@/screens/routes';
import { JobsScreen } from '@/screens/shared/JobsScreen';
import { MessagesScreen } from '@/screens/shared/MessagesScreen';
import { ProfileScreen } from '@/screens/shared/ProfileScreen';
import { MyJobsScreen } from '@/screens/studio/MyJobsScreen';
import { TalentScreen } from '@/screens/studio/TalentScreen';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS = {
  Jobs: 'search',
  Schedule: 'calendar',
  Applications: 'paper-plane',
  MyJobs: 'briefcase',
  Talent: 'people',
  Messages: 'chatbubbles',
  Profile: 'person',
} as const;

const pushSchema = z.object({ userId: z.string(), target: pushTargetSchema });

function useOpenTappedPush() {
  const navigation = useRoutes();
  const { userId, role } = useAccount();
  useEffect(
    () =>
      onPushTapped((data) => {
        const push = pushSchema.safeParse(data).data;
        if (push?.userId === userId) openTarget(navigation, push.target, role);
      }),
    [navigation, userId, role],
  );
}

export function HomeTabs() {
  const palette = usePalette();
  const { role } = useAccount();
  const { total } = useUnread();
  const { bottom } = useSafeAreaInsets();
  useOpenTappedPush();
  return (
    <Tabs.Navigator
      screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: text.tabs[name],
        tabBarAccessibilityLabel:
          name === 'Messages' && total > 0
            ? `${text.tabs[name]}, ${text.messages.unread(total)}`
            : text.tabs[name],
        tabBarButtonTestID: `tab-${name}`,
        tabBarBadge: name === 'Messages' && total > 0 ? badgeLabel(total) : undefined,
        tabBarBadgeStyle: { backgroundColor: palette.accent, color: palette.onAccent },
        tabBarInactiveTintColor: palette.quiet,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TYPE.tiny,
        tabBarStyle: { height: 56 + bottom },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            size={24}
            color={focused ? 'accent' : 'quiet'}
          />
        ),
      })}
    >
      {role === 'studio' && <Tabs.Screen name="MyJobs" component={MyJobsScreen} />}
      {role === 'studio' && <Tabs.Screen name="Talent" component={TalentScreen} />}
      <Tabs.Screen name="Jobs" component={JobsScreen} />
      {role === 'instructor' && <Tabs.Screen name="Schedule" component={ScheduleScreen} />}
      {role === 'instructor' && <Tabs.Screen name="Applications" component={ApplicationsScreen} />}
      <Tabs.Screen name="Messages" component={MessagesScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}
