import { useIsFocused } from '@react-navigation/native';

import { useInForeground } from './use-online';

/** Whether this screen is in front of the user now. */
export function useIsWatching() {
  const focused = useIsFocused();
  return useInForeground() && focused;
}
