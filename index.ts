import { registerRootComponent } from 'expo';

import { App } from '@/navigation/App';
import { startCrashReports } from '@/services/crash-reports';

startCrashReports();
registerRootComponent(App);
