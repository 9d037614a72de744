import { captureException, init } from '@sentry/react-native';

import { withoutPersonalData } from './crash-privacy.logic';
import { settings } from './settings';

export function startCrashReports() {
  if (!settings.sentryDsn) return;
  // Breadcrumbs would record what was typed, tapped and requested.
  init({
    dsn: settings.sentryDsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: withoutPersonalData,
  });
}

export function reportProblem(problem: unknown) {
  console.warn(problem);
  captureException(problem);
}
