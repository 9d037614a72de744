import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ClassSet } from '@/engine/classes';
import type { Role } from '@/features/account/account.logic';
import type { Job } from '@/features/jobs/job.collection';
import type { PushTarget } from '@/features/notifications/notice.logic';

export type TabRoutes = Record<
  'Jobs' | 'Schedule' | 'Applications' | 'Talent' | 'Messages' | 'Profile',
  undefined
> & { MyJobs: { status: Job['status'] } | undefined };

export type Routes = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
  RoleChoice: undefined;
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  ResumeEditor: undefined;
  Availability: undefined;
  Plan: undefined;
  StudioEditor: undefined;
  /** A new job; a job to edit; or a copy of one, perhaps for just its released classes. */
  JobEditor: { jobId: string; copy?: boolean; released?: ClassSet } | undefined;
  Applicants: { jobId: string };
  WhoIsFree: { jobId: string };
  Cover: undefined;
  Purchases: { jobId: string } | undefined;
  JobDetail: { jobId: string };
  StudioDetail: { studioId: string };
  ResumeView: { instructorId: string };
  Thread: { otherId: string };
  Notices: undefined;
  BlockedUsers: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useRoutes = () => useNavigation<NativeStackNavigationProp<Routes>>();

/** The screen that a notice or a push leads to. */
export function openTarget(navigation: ReturnType<typeof useRoutes>, target: PushTarget, role: Role) {
  if (target.kind === 'message') return navigation.navigate('Thread', { otherId: target.senderId });
  navigation.navigate(role === 'studio' ? 'Applicants' : 'JobDetail', { jobId: target.jobId });
}
