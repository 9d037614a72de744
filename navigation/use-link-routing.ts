import { useEffect } from 'react';

import { useAccount } from '@/features/account/use-account';
import { useWaitingLink } from '@/features/links/link-store';
import { destinationOf } from '@/features/links/routes.logic';
import { openDestination, useRoutes } from '@/screens/routes';

/** Opens a link as soon as there is an account to open it in. */
export function useLinkRouting() {
  const navigation = useRoutes();
  const { role } = useAccount();
  const { path } = useWaitingLink();

  useEffect(() => {
    if (!path) return;
    useWaitingLink.setState({ path: null });
    const destination = destinationOf(path);
    if (destination) openDestination(navigation, destination, role);
  }, [navigation, path, role]);
}
