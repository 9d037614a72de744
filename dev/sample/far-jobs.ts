import type { Rate } from '@/engine/pay';
import type { JobForm } from '@/features/jobs/job.collection';
import type { Place } from '@/features/places/place.logic';
import { addDays, weekOf, weeksFrom } from '@/utils/dates';

import { weeklyAt } from './records';

type FarJob = Omit<JobForm, 'place'> & { studio: { id: string; name: string; about: string; place: Place } };

const perClass = (amount: number, currency: string): Rate => ({ amount, currency, per: 'class' });

/** Work in small resorts and in other languages, each at a studio of its own. */
export function farJobs(today: string): FarJob[] {
  const season = (inWeeks: number, weeks: number) => {
    const { from, to } = weeksFrom(addDays(weekOf(today).from, 7 * inWeeks), weeks);
    return { type: 'seasonal' as const, startDate: from, endDate: to };
  };

  return [
    {
      studio: {
        id: 'meltemi-retreats',
        name: 'Meltemi Retreats',
        about: 'A terrace studio above Ornos bay, open for the season.',
        place: { city: 'Mykonos', country: 'GR', lat: 37.445, lng: 25.329, zone: 'Europe/Athens' },
      },
      title: 'Island season, resident teacher',
      description:
        'Two classes each morning for retreat guests, who change every Saturday. Your afternoons and Sundays are your own.',
      ...season(18, 14),
      timetable: weeklyAt([1, 2, 3, 4, 5, 6], ['08:00', '09:15']),
      apparatus: ['mat', 'reformer'],
      rate: perClass(5500, 'EUR'),
      payText: 'plus a room, meals and one return flight',
    },
    {
      studio: {
        id: 'engadin-core',
        name: 'Engadin Core',
        about: 'Four reformers in a hotel spa, with a view of the lake.',
        place: { city: 'St. Moritz', country: 'CH', lat: 46.499, lng: 9.843, zone: 'Europe/Zurich' },
      },
      title: 'Mountain season at a hotel spa',
      description:
        'Small groups of guests, stiff from a day on the mountain. German or Italian helps, but is not needed.',
      ...season(4, 8),
      timetable: weeklyAt([2, 3, 4, 5], ['17:00', '18:00']),
      apparatus: ['reformer'],
      rate: perClass(9000, 'CHF'),
      payText: 'staff lodging and a lift pass',
    },
    {
      studio: {
        id: 'casa-eixo',
        name: 'Casa Eixo',
        about: 'Estúdio de bairro em Pinheiros, com turmas de até quatro alunos.',
        place: { city: 'São Paulo', country: 'BR', lat: -23.548, lng: -46.636, zone: 'America/Sao_Paulo' },
      },
      title: 'Turmas da manhã em Pinheiros',
      description: 'Três turmas seguidas, de até quatro alunos, muitos indicados por fisioterapeutas.',
      type: 'permanent',
      startDate: addDays(today, 14),
      endDate: null,
      timetable: weeklyAt([1, 3], ['07:00', '08:00', '09:00']),
      apparatus: ['reformer', 'cadillac'],
      rate: perClass(9500, 'BRL'),
      payText: 'mais vale-transporte',
    },
    {
      studio: {
        id: 'sala-muelle',
        name: 'Sala Muelle',
        about: 'Pilates clásico en Chamberí desde hace doce años.',
        place: { city: 'Madrid', country: 'ES', lat: 40.417, lng: -3.703, zone: 'Europe/Madrid' },
      },
      title: 'Grupos de tarde en Chamberí',
      description: 'Dos grupos de nivel intermedio, con seis reformers y alumnos de muchos años.',
      type: 'permanent',
      startDate: addDays(today, 21),
      endDate: null,
      timetable: weeklyAt([2, 4], ['19:00', '20:00']),
      apparatus: ['reformer'],
      rate: perClass(2800, 'EUR'),
      payText: '',
    },
  ];
}
