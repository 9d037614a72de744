import { createAccountStore } from '@/services/account-storage';

import type { PickedPhoto } from './photo.logic';

/** Kept apart from the form's draft, which is rewritten at every keystroke. */
export const usePickedPhoto = createAccountStore('pickedPhoto', { picked: null as PickedPhoto | null });
