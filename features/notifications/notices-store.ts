import { createAccountStore } from '@/services/account-storage';

/** The time of the newest notice that this phone has shown. The server is told when it can be. */
export const useNoticesSeen = createAccountStore('noticesSeen', { upTo: 0 });
