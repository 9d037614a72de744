import type { Catalogue } from '../catalogue';

export const standing: Catalogue['standing'] = {
  jobStates: { filled: 'Oferta cubierta', ended: 'Oferta terminada', closed: 'Oferta cerrada' },
  instructor: {
    booked: (amount) => `Reserva para ${amount}`,
    offered: (amount) => `Propones ${amount}`,
    unavailable: (amount) => `No estás libre para ${amount} que propusiste`,
    takenByOthers: (amount) =>
      `También propusiste ${amount} que tiene otra persona, y podrán reservarte si se da de baja`,
    rateCut: (appliedAt, now) =>
      `Enviaste tu solicitud ${appliedAt ? `a ${appliedAt}` : 'antes de que hubiera tarifa'}, y esta oferta ahora ${now ? `paga ${now}` : 'no indica tarifa'}. El estudio no puede reservar tu propuesta si no lo aceptas.`,
    outlooks: {
      withdrawn: 'Retiraste tu solicitud, y no puedes volver a solicitar esta oferta.',
      declined: 'El estudio rechazó tu solicitud, y no puede reservarte para esta oferta.',
      booked: null,
      hiredUntimed: 'Esta oferta no tiene clases fijadas, así que acuerda el horario con el estudio.',
      closed: 'Esta oferta está cerrada, así que no pueden reservarte para ella.',
      ended: 'A esta oferta no le quedan clases por reservar.',
      filled: 'Todas las clases de esta oferta tienen instructor.',
      untimed: 'Te avisaremos cuando el estudio responda.',
      lapsed: 'El estudio vuelve a tenerte en cuenta. Confirma tu propuesta para que pueda reservarte.',
      rateCut: null,
      nothingOffered: 'No propones ninguna clase abierta. El estudio solo puede reservar lo que propongas.',
      unchecked: 'Aún sin comprobar con tu agenda.',
      nothingBookable: 'El estudio no puede reservarte hasta que cambies tu propuesta.',
      bookable: 'El estudio puede reservar lo que propones en cualquier momento, y te avisaremos.',
    },
    actions: {
      confirmOffer: 'Confirmar mi propuesta',
      reviewRate: 'Revisar la nueva tarifa',
      changeOffer: 'Cambiar mi propuesta',
    },
  },
  studio: {
    booked: (amount) => `Reserva para ${amount}`,
    offered: (amount) => `Propone ${amount}`,
    unavailable: (amount) => `No está libre para ${amount}`,
    takenByOthers: (amount) => `También propuso ${amount} que da otra persona`,
    rateCut: (appliedAt, now) =>
      `Envió su solicitud ${appliedAt ? `a ${appliedAt}` : 'antes de que hubiera tarifa'}. No puedes reservarle clases ${now ? `a ${now}` : 'sin tarifa'} si no lo acepta o no deshaces el cambio.`,
    outlooks: {
      withdrawn: 'Retiró su solicitud, y no se le puede contratar para esta oferta.',
      declined:
        'No se le pueden reservar clases. Si cambias de idea, se le pedirá que confirme su propuesta.',
      booked: null,
      hiredUntimed: 'Esta oferta no tiene clases fijadas, así que acuerda el horario con esta persona.',
      closed: 'Esta oferta está cerrada, así que no se puede reservar ninguna clase.',
      ended: 'A esta oferta no le quedan clases por reservar.',
      filled: 'Todas las clases de esta oferta tienen instructor.',
      untimed: null,
      lapsed: 'No se le pueden reservar clases hasta que vuelva a confirmar su propuesta.',
      rateCut: null,
      nothingOffered: 'No propone ninguna clase abierta, así que no hay nada que reservar.',
      unchecked: 'Aún sin comprobar con su agenda.',
      nothingBookable: 'No se le pueden reservar clases hasta que cambie su propuesta.',
      bookable: 'Está libre, y ya puedes reservar.',
    },
    actions: { hire: 'Contratar', bookMore: 'Reservar más clases' },
  },
};
