export const APPARATUS = ['mat', 'reformer', 'cadillac', 'chair', 'barrel', 'tower'] as const;
export type Apparatus = (typeof APPARATUS)[number];

export const CLASS_TYPES = ['group', 'private', 'duet'] as const;

export const JOB_TYPES = ['permanent', 'seasonal', 'temporary'] as const;
export type JobType = (typeof JOB_TYPES)[number];
