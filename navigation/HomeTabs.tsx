import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CrashGuard } from '@/components/patterns/CrashGuard';
import { badgeLabel } from '@/components/primitives/CountBadge';
import { Icon } from '@/components/primitives/Icon';
import { TYPE } from '@/constants/tokens';
import { useAccount } from '@/features/account/use-account';
import { useUnread } from '@/features/messaging/use-unread';
import { usePalette } from '@/hooks/use-palette';
import { text } from '@/localization';
import { ApplicationsScreen } from '@/screens/instructor/ApplicationsScreen';
import { ScheduleScreen } from '@/screens/instructor/ScheduleScreen';
import type { TabRoutes } from '@/screens/routes';
import { JobsScreen } from '@/screens/shared/JobsScreen';
import { MessagesScreen } from '@/screens/shared/MessagesScreen';
import { ProfileScreen } from '@/screens/shared/ProfileScreen';
import { MyJobsScreen } from '@/screens/studio/MyJobsScreen';
import { TalentScreen } from '@/screens/studio/TalentScreen';

import { useLinkRouting } from './use-link-routing';
import { usePushRouting } from './use-push-routing';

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

export function HomeTabs() {
  const palette = usePalette();
  const { role } = useAccount();
  const { total } = useUnread();
  const { bottom } = useSafeAreaInsets();
  usePushRouting();
  useLinkRouting();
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
        // The library's padding would cut the longest names short.
        tabBarLabelStyle: { ...TYPE.tiny, marginHorizontal: -5, maxWidth: 200, letterSpacing: -0.3 },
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
