import { useLiveDocument } from '@/hooks/use-live';
import { useStorageUnreadable } from '@/services/account-storage';
import { configCollection } from '@/services/config.collection';
import { APP_VERSION, settings } from '@/services/settings';
import { isOlderVersion } from '@/utils/versions';

/** Null while this build may carry on. It may not below the server's least version, nor over a newer build's stores. */
export function useUpdateNeeded() {
  const config = useLiveDocument(configCollection.doc({})).data;
  const storageUnreadable = useStorageUnreadable();
  const tooOld = config && isOlderVersion(APP_VERSION, config.minVersion);
  return tooOld || storageUnreadable ? { url: config?.updateUrl ?? settings.links.support } : null;
}
