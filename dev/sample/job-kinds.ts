import type { JobForm } from '@/features/jobs/job.collection';

export type JobKind = Pick<JobForm, 'type' | 'apparatus'> & {
  /** Studios take these in turn. */
  titles: string[];
  inPortuguese: string;
  description: string;
  days: number[];
  times: string[];
  weeks: number | null;
};

/** No days means one date; no times means times to be agreed. */
export const JOB_KINDS: JobKind[] = [
  {
    titles: [
      'Parental leave cover, evenings',
      'After-work reformer, eight weeks',
      'Sabbatical cover, level 2',
      'Evening groups while Ana tours',
      'Two evenings, intermediate',
    ],
    inPortuguese: 'Substituição ao fim do dia',
    description:
      'Two back-to-back groups who have trained together for years. You get a handover with their usual teacher.',
    type: 'temporary',
    apparatus: ['reformer'],
    days: [2, 4],
    times: ['18:00', '19:00'],
    weeks: 8,
  },
  {
    titles: [
      'Weekend reformer teacher',
      'Saturday mornings, three classes',
      'Jumpboard Saturdays',
      'Lead our weekend timetable',
      'Saturday flow and stretch',
    ],
    inPortuguese: 'Reformer aos sábados',
    description:
      'Our busiest morning, with a waiting list for all three classes. The front desk opens up and locks the door.',
    type: 'permanent',
    apparatus: ['reformer'],
    days: [6],
    times: ['09:00', '10:00', '11:00'],
    weeks: null,
  },
  {
    titles: [
      'Early class cover',
      'One 7 o’clock class',
      'Stand in for Marta',
      'Commuter class, one morning',
      'Open-level cover',
    ],
    inPortuguese: 'Uma aula às sete',
    description: 'One open-level class of commuters, who need to be out of the door on time.',
    type: 'temporary',
    apparatus: ['reformer'],
    days: [],
    times: ['07:00'],
    weeks: null,
  },
  {
    titles: [
      'Lunchtime mat series',
      'Mat for desk workers',
      'Twelve-week back care course',
      'Classical mat at noon',
      'Office lunch-hour classes',
    ],
    inPortuguese: 'Solo à hora de almoço',
    description: 'A term for people from the offices nearby. Most are new, and several have sore backs.',
    type: 'seasonal',
    apparatus: ['mat'],
    days: [1, 3],
    times: ['12:00'],
    weeks: 12,
  },
  {
    titles: [
      'Private sessions, full apparatus',
      'Clinical one-to-ones',
      'Build a private client list',
      'Comprehensive teacher for duets',
      'Rehab sessions with our physio',
    ],
    inPortuguese: 'Aulas particulares',
    description:
      'We have more requests for privates than we can take. Tell us which hours suit you, and we will fill them.',
    type: 'permanent',
    apparatus: ['cadillac', 'chair', 'barrel'],
    days: [],
    times: [],
    weeks: null,
  },
  {
    titles: [
      'Morning tower classes',
      'Tower for over-sixties',
      'Springs and strength term',
      'Small-group tower',
      'Tower after the school run',
    ],
    inPortuguese: 'Torre de manhã',
    description: 'Five towers, and a steady group who like to be told why each exercise is there.',
    type: 'seasonal',
    apparatus: ['tower'],
    days: [2, 5],
    times: ['09:30', '10:30'],
    weeks: 10,
  },
  {
    titles: [
      'Holiday cover',
      'A fortnight of early evenings',
      'Cover during teacher training',
      'Honeymoon cover',
      'Mondays and Fridays, two weeks',
    ],
    inPortuguese: 'Substituição de férias',
    description: 'A mat class and then a reformer class. The plans are written, if you would like them.',
    type: 'temporary',
    apparatus: ['mat', 'reformer'],
    days: [1, 5],
    times: ['17:30', '18:30'],
    weeks: 2,
  },
  {
    titles: [
      'Beginners’ course',
      'Reformer foundations',
      'First steps on the reformer',
      'Six-week starter group',
      'Men’s beginner course',
    ],
    inPortuguese: 'Curso de iniciação',
    description: 'The same people each week, from never having seen a reformer to joining an open class.',
    type: 'seasonal',
    apparatus: ['reformer'],
    days: [3],
    times: ['19:30'],
    weeks: 6,
  },
  {
    titles: [
      'Evening cover',
      'Two mat classes, one night',
      'Candlelit mat, stand-in',
      'Mat cover for a runners’ club',
      'One evening in the big room',
    ],
    inPortuguese: 'Duas aulas de solo',
    description: 'Two mixed-level mat classes. Rings, bands and rollers are in the cupboard.',
    type: 'temporary',
    apparatus: ['mat'],
    days: [],
    times: ['18:15', '19:15'],
    weeks: null,
  },
  {
    titles: [
      'Sunrise reformer',
      'Athletic reformer before work',
      'Thursday opener',
      'Dawn strength classes',
      'Early riser wanted',
    ],
    inPortuguese: 'Reformer ao amanhecer',
    description: 'Strong, quick classes for early risers. You hold a key, and there is coffee.',
    type: 'permanent',
    apparatus: ['reformer'],
    days: [4],
    times: ['06:30', '07:30'],
    weeks: null,
  },
  {
    titles: [
      'Postnatal mat classes',
      'Parent and baby mat',
      'Pregnancy Pilates term',
      'Pelvic health course',
      'Gentle mat, babies welcome',
    ],
    inPortuguese: 'Pilates pós-parto',
    description: 'You need a pre- and postnatal qualification, and a voice that carries over babies.',
    type: 'seasonal',
    apparatus: ['mat'],
    days: [4],
    times: ['11:00'],
    weeks: 8,
  },
];
