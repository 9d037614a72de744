import { text } from '@/localization';

import { showToast } from './overlay-store';

/** Desktop browsers have no share sheet, so the web build copies. */
export async function shareText(message: string) {
  await navigator.clipboard.writeText(message);
  showToast({ message: text.common.copied });
}
