import { StackActions, useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DatedClass } from '@/engine/classes';
import type { Role } from '@/features/account/account.logic';
import type { Job } from '@/features/jobs/job.collection';
import { isOpenTo, type Destination } from '@/features/links/routes.logic';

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
  /** A new job, perhaps one that only this phone has; a job to edit; or a copy of one, perhaps for just its released classes. */
  JobEditor: { draftKey?: string; jobId?: string; copy?: 'all' | 'released' } | undefined;
  Applicants: { jobId: string };
  Applicant: { jobId: string; instructorId: string };
  WhoIsFree: { jobId: string; date?: string };
  Cover: undefined;
  Purchases: { jobId: string } | undefined;
  JobDetail: { jobId: string };
  Class: DatedClass & { jobId: string };
  StudioDetail: { studioId: string };
  ResumeView: { instructorId: string };
  /** `name` is shown while the thread cannot be loaded. */
  Thread: { otherId: string; name?: string };
  CoverRequest: { requestId: string };
  Regulars: undefined;
  Notices: undefined;
  Statement: undefined;
  BlockedUsers: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useRoutes = () => useNavigation<NativeStackNavigationProp<Routes>>();

type Navigation = Pick<ReturnType<typeof useRoutes>, 'navigate'>;

export const openClass = (navigation: Navigation, jobId: string, { date, day, at, minutes }: DatedClass) =>
  navigation.navigate('Class', { jobId, date, day, at, minutes });

/** The profile of someone on the other side from `role`. */
export const openProfile = (navigation: Navigation, role: Role, otherId: string) =>
  role === 'studio'
    ? navigation.navigate('ResumeView', { instructorId: otherId })
    : navigation.navigate('StudioDetail', { studioId: otherId });

/** For links, pushes and notices alike. */
export function openDestination(
  navigation: Pick<ReturnType<typeof useRoutes>, 'dispatch' | 'getState'>,
  destination: Destination,
  role: Role,
) {
  const { name, params } = destination satisfies {
    [Name in keyof Routes]: { name: Name; params: Routes[Name] };
  }[keyof Routes];
  const front = navigation.getState().routes.at(-1);
  const isInFront =
    front?.name === name &&
    Object.entries(params ?? {}).every(([param, value]) => Reflect.get(front.params ?? {}, param) === value);
  if (isOpenTo(role, destination) && !isInFront) navigation.dispatch(StackActions.push(name, params));
}

/** For leaving a screen when a save ends, by which time the user may be on another one. */
export const ifStillHere = (navigation: { isFocused(): boolean }, leave: () => void) => () => {
  if (navigation.isFocused()) leave();
};
