import { Linking } from 'react-native';

import { reportProblem } from '@/services/crash-reports';

/** Reports the link that started the app, and each later one. */
export function onLinkOpened(listener: (link: string) => void) {
  Linking.getInitialURL().then((link) => link && listener(link), reportProblem);
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}
