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
    // The native SDKs send these by themselves, past `beforeSend`. The stores' consoles report them instead.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  });
}

export function reportProblem(problem: unknown) {
  console.warn(problem);
  captureException(problem);
}
