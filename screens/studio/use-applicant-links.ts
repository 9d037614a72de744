import type { ApplicantLinks } from '@/features/hiring/components/ApplicantCard';

import { useRoutes } from '../routes';

export function useApplicantLinks(): ApplicantLinks {
  const navigation = useRoutes();
  return {
    onOpenResume: (instructorId) => navigation.navigate('ResumeView', { instructorId }),
    onMessage: (otherId, name) => navigation.navigate('Thread', { otherId, name }),
  };
}
