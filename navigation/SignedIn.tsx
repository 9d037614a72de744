import { useMemo } from 'react';

import { AccountContext, useAccount, type Account } from '@/features/account/use-account';
import { useAvailabilitySync } from '@/features/availability/use-availability';
import { useMessageSync } from '@/features/messaging/use-message-sync';
import { useNoticeSync } from '@/features/notifications/use-notices';
import { useIconBadge, usePushRegistration } from '@/features/notifications/use-push';
import { useCalendarSync } from '@/features/phone-calendar/use-phone-calendar';
import { useMyStudio } from '@/features/profiles/use-studios';
import { useVisibilitySync } from '@/features/profiles/use-visibility';
import { usePurchaseSync } from '@/features/purchases/use-purchases';
import { useHiddenUsers } from '@/features/safety/use-blocks';
import { AvailabilityScreen } from '@/screens/instructor/AvailabilityScreen';
import { PlanScreen } from '@/screens/instructor/PlanScreen';
import { ResumeEditorScreen } from '@/screens/instructor/ResumeEditorScreen';
import { BlockedUsersScreen } from '@/screens/shared/BlockedUsersScreen';
import { ClassScreen } from '@/screens/shared/ClassScreen';
import { CoverRequestScreen } from '@/screens/shared/CoverRequestScreen';
import { JobDetailScreen } from '@/screens/shared/JobDetailScreen';
import { NoticesScreen } from '@/screens/shared/NoticesScreen';
import { RegularsScreen } from '@/screens/shared/RegularsScreen';
import { ResumeViewScreen } from '@/screens/shared/ResumeViewScreen';
import { StatementScreen } from '@/screens/shared/StatementScreen';
import { StudioDetailScreen } from '@/screens/shared/StudioDetailScreen';
import { ThreadScreen } from '@/screens/shared/ThreadScreen';
import { ApplicantScreen } from '@/screens/studio/ApplicantScreen';
import { ApplicantsScreen } from '@/screens/studio/ApplicantsScreen';
import { CoverScreen } from '@/screens/studio/CoverScreen';
import { JobEditorScreen } from '@/screens/studio/JobEditorScreen';
import { PurchasesScreen } from '@/screens/studio/PurchasesScreen';
import { StudioEditorScreen } from '@/screens/studio/StudioEditorScreen';
import { WhoIsFreeScreen } from '@/screens/studio/WhoIsFreeScreen';

import { HomeTabs } from './HomeTabs';
import { GuardedStack, RouteStack } from './stack';

function InstructorSync() {
  useAvailabilitySync();
  useVisibilitySync();
  useCalendarSync();
  return null;
}

function StudioSync() {
  useMyStudio();
  usePurchaseSync();
  return null;
}

/** What goes on whichever screen is open. */
function BackgroundSync() {
  useMessageSync();
  useNoticeSync();
  usePushRegistration();
  useIconBadge();
  useHiddenUsers();
  return useAccount().role === 'instructor' ? <InstructorSync /> : <StudioSync />;
}

export function SignedIn({ userId, role, purchaseToken }: Account) {
  const account = useMemo(() => ({ userId, role, purchaseToken }), [userId, role, purchaseToken]);
  return (
    <AccountContext value={account}>
      <BackgroundSync />
      <GuardedStack>
        <RouteStack.Screen name="Home" component={HomeTabs} />
        {role === 'instructor' ? (
          <>
            <RouteStack.Screen name="ResumeEditor" component={ResumeEditorScreen} />
            <RouteStack.Screen name="Availability" component={AvailabilityScreen} />
            <RouteStack.Screen name="Plan" component={PlanScreen} />
          </>
        ) : (
          <>
            <RouteStack.Screen name="StudioEditor" component={StudioEditorScreen} />
            <RouteStack.Screen name="JobEditor" component={JobEditorScreen} />
            <RouteStack.Screen
              name="Applicants"
              component={ApplicantsScreen}
              options={{ fullScreenGestureEnabled: false }}
            />
            <RouteStack.Screen
              name="Applicant"
              component={ApplicantScreen}
              options={{ fullScreenGestureEnabled: false }}
            />
            <RouteStack.Screen name="WhoIsFree" component={WhoIsFreeScreen} />
            <RouteStack.Screen name="Cover" component={CoverScreen} />
            <RouteStack.Screen name="Purchases" component={PurchasesScreen} />
          </>
        )}
        <RouteStack.Screen name="JobDetail" component={JobDetailScreen} />
        <RouteStack.Screen name="Class" component={ClassScreen} />
        <RouteStack.Screen name="CoverRequest" component={CoverRequestScreen} />
        <RouteStack.Screen name="Regulars" component={RegularsScreen} />
        <RouteStack.Screen name="StudioDetail" component={StudioDetailScreen} />
        <RouteStack.Screen name="ResumeView" component={ResumeViewScreen} />
        <RouteStack.Screen name="Thread" component={ThreadScreen} />
        <RouteStack.Screen name="Notices" component={NoticesScreen} />
        <RouteStack.Screen name="Statement" component={StatementScreen} />
        <RouteStack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      </GuardedStack>
    </AccountContext>
  );
}
