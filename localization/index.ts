import { account, profile, safety } from './en/account';
import { common, tabs } from './en/common';
import { cover, regulars } from './en/cover';
import { failures } from './en/failures';
import { applications, bookings, hiring, stages } from './en/hiring';
import { jobs, purchases, timetable } from './en/jobs';
import { messages, notices } from './en/messages';
import { pay, statement } from './en/pay';
import { phoneCalendar } from './en/phone-calendar';
import {
  apparatus,
  classTypes,
  filters,
  jobTypes,
  papers,
  places,
  resumes,
  sites,
  studios,
} from './en/profiles';
import { availability, calendar, fit, plan, schedule } from './en/schedule';
import { standing } from './en/standing';

/** Every word that users read. Another language is another object of this type. */
export const text = {
  account,
  apparatus,
  applications,
  availability,
  bookings,
  calendar,
  classTypes,
  common,
  cover,
  failures,
  filters,
  fit,
  hiring,
  jobs,
  jobTypes,
  messages,
  notices,
  papers,
  pay,
  phoneCalendar,
  places,
  plan,
  profile,
  purchases,
  regulars,
  resumes,
  safety,
  schedule,
  sites,
  stages,
  standing,
  statement,
  studios,
  tabs,
  timetable,
};
