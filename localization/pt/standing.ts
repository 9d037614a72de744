import type { Catalogue } from '../catalogue';

export const standing: Catalogue['standing'] = {
  jobStates: { filled: 'Vaga preenchida', ended: 'Vaga terminada', closed: 'Vaga encerrada' },
  instructor: {
    booked: (amount) => `Reserva para ${amount}`,
    offered: (amount) => `Você propõe ${amount}`,
    unavailable: (amount) => `Você não está livre para ${amount} que propôs`,
    takenByOthers: (amount) =>
      `Você também propôs ${amount} que outra pessoa tem, e pode ficar com a reserva se ela desistir`,
    rateCut: (appliedAt, now) =>
      `Você se candidatou ${appliedAt ? `a ${appliedAt}` : 'antes de haver um valor'}, e esta vaga agora ${now ? `paga ${now}` : 'não informa valor'}. O estúdio só pode reservar sua proposta se você concordar.`,
    outlooks: {
      withdrawn: 'Você retirou sua candidatura, e não pode se candidatar de novo a esta vaga.',
      declined: 'O estúdio recusou sua candidatura, e não pode reservar você para esta vaga.',
      booked: null,
      hiredUntimed: 'Esta vaga não tem aulas definidas, então combine os horários com o estúdio.',
      closed: 'Esta vaga está encerrada, então não é possível reservar você para ela.',
      ended: 'Esta vaga não tem mais aulas para reservar.',
      filled: 'Todas as aulas desta vaga têm instrutor.',
      untimed: 'Você recebe um aviso quando o estúdio responder.',
      lapsed: 'O estúdio voltou a considerar você. Confirme sua proposta para ele poder reservar.',
      rateCut: null,
      nothingOffered: 'Você não propõe nenhuma aula aberta. O estúdio só pode reservar o que você propuser.',
      unchecked: 'Ainda sem conferir com sua agenda.',
      nothingBookable: 'O estúdio só pode reservar você depois que você alterar sua proposta.',
      bookable: 'O estúdio pode reservar o que você propõe a qualquer momento, e você recebe um aviso.',
    },
    actions: {
      confirmOffer: 'Confirmar minha proposta',
      reviewRate: 'Rever o novo valor',
      changeOffer: 'Alterar minha proposta',
    },
  },
  studio: {
    booked: (amount) => `Reserva para ${amount}`,
    offered: (amount) => `Propõe ${amount}`,
    unavailable: (amount) => `Não está livre para ${amount}`,
    takenByOthers: (amount) => `Também propôs ${amount} que outra pessoa dá`,
    rateCut: (appliedAt, now) =>
      `Candidatou-se ${appliedAt ? `a ${appliedAt}` : 'antes de haver um valor'}. Só dá para reservar ${now ? `a ${now}` : 'sem valor'} se a pessoa concordar, ou se você desfizer a alteração.`,
    outlooks: {
      withdrawn: 'Retirou a candidatura, e não é possível contratar para esta vaga.',
      declined: 'Não é possível reservar. Se você mudar de ideia, a pessoa precisará confirmar a proposta.',
      booked: null,
      hiredUntimed: 'Esta vaga não tem aulas definidas, então combine os horários com a pessoa.',
      closed: 'Esta vaga está encerrada, então nenhuma aula pode ser reservada.',
      ended: 'Esta vaga não tem mais aulas para reservar.',
      filled: 'Todas as aulas desta vaga têm instrutor.',
      untimed: null,
      lapsed: 'Só dá para reservar depois que a pessoa confirmar a proposta de novo.',
      rateCut: null,
      nothingOffered: 'Não propõe nenhuma aula aberta, então não há o que reservar.',
      unchecked: 'Ainda sem conferir com a agenda da pessoa.',
      nothingBookable: 'Só dá para reservar depois que a pessoa alterar a proposta.',
      bookable: 'Está livre, e já dá para reservar.',
    },
    actions: { hire: 'Contratar', bookMore: 'Reservar mais aulas' },
  },
};
