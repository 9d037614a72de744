import { counted, listed } from '../counted';

const roleQuestion = (title: string) => ({
  title,
  body: 'Only support can change this later.',
  confirm: 'Continue',
});

export const account = {
  appName: 'Pilates Jobs',
  welcome: 'Pilates work that fits your week',
  promises: {
    week: {
      title: 'For instructors',
      detail: 'See which openings fit around the classes you already teach.',
    },
    cover: { title: 'For studios', detail: 'Post your classes, see who is free, and get them covered.' },
    booking: { title: 'Never double-booked', detail: 'Every hire is checked against the whole week.' },
  },
  signIn: 'Sign in',
  signUp: 'Create account',
  signOut: 'Sign out',
  email: 'E-mail address',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  passwordHint: (min: number) => `At least ${min} characters.`,
  forgotPassword: 'Forgot your password?',
  resetPassword: 'Reset password',
  sendResetLink: 'Send reset link',
  resetSent: (email: string) => `If ${email} has an account, a reset link is on its way.`,
  acceptTerms: 'I accept the terms and the privacy policy',
  termsHint: 'Abuse, spam and false listings are not allowed.',
  links: { terms: 'Terms', privacy: 'Privacy', support: 'Support' },
  chooseRole: 'Which are you?',
  roles: {
    instructor: {
      title: 'Instructor',
      detail: 'Find jobs and fill your schedule.',
      question: roleQuestion('Continue as an instructor?'),
    },
    studio: {
      title: 'Studio',
      detail: 'Post jobs and hire instructors.',
      question: roleQuestion('Continue as a studio?'),
    },
  },
  unsent: {
    messages: (count: number) => counted(count, 'unsent message'),
    drafts: (count: number) => counted(count, 'draft'),
    availability: 'changes to your availability',
    question: (losses: string[]) => ({
      title: 'Sign out and lose unsent work?',
      body: `Only this phone has ${listed(losses, 'and')}. Signing out erases them.`,
      confirm: 'Sign out anyway',
    }),
  },
  delete: 'Delete account',
  deleteForGood: 'Delete my account',
  deleteWarning:
    'This erases your profile, picture, e-mail address, availability, busy times and applications. Your jobs close, and your future classes are released. Messages that you sent stay with their recipients, from “Deleted user”. It cannot be undone.',
};

export const profile = {
  editResume: 'Edit résumé',
  viewResume: 'View résumé',
  editStudio: 'Edit studio profile',
  language: 'Language',
  phoneLanguage: 'Same as my phone',
  languageName: 'English',
};

export const safety = {
  menu: 'Report or block',
  report: { user: 'Report this user', job: 'Report this job', message: 'Report this message' },
  reason: 'What is wrong?',
  reasonHint: 'Only our support team sees this.',
  sendReport: 'Send report',
  reported: 'Report sent. Thank you.',
  block: (name: string) => `Block ${name}`,
  blockQuestion: (name: string) => ({
    title: `Block ${name}?`,
    body: 'You will not see or be able to message each other. Any future classes booked between you are released.',
    confirm: 'Block',
  }),
  blocked: (name: string) => `${name} is blocked`,
  blockedUsers: 'Blocked users',
  unblock: 'Unblock',
  noBlocks: {
    title: 'You have blocked nobody',
    body: 'To block someone, open the menu on their profile or in your conversation.',
  },
};
