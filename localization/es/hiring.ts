import type { Catalogue } from '../catalogue';
import { counted } from '../counted';

export const stages: Catalogue['stages'] = {
  new: 'Nueva',
  shortlisted: 'Finalista',
  interview: 'Entrevista',
  hired: 'Aceptada',
  declined: 'Rechazada',
  withdrawn: 'Retirada',
  other: 'Otra fase',
};

export const applications: Catalogue['applications'] = {
  apply: 'Solicitar',
  applied: 'Solicitada',
  applyTo: (studio) => `Solicitud para ${studio}`,
  appliedOn: (when) => `Enviada: ${when}`,
  publishFirst: 'Publica tu currículum para solicitarla',
  note: 'Nota de presentación',
  noteHint: 'Opcional. Se adjunta tu currículum publicado.',
  nothingTicked:
    'No hay ninguna clase seleccionada. Un estudio solo puede reservar las clases que propongas.',
  send: 'Enviar solicitud',
  sent: 'Solicitud enviada',
  offline: 'Para enviar una solicitud necesitas conexión.',
  yours: 'Tu solicitud',
  yourNote: (note) => `Tu nota: ${note}`,
  yourOffer: 'Tu propuesta',
  replacesOffer:
    'Esto sustituye tu propuesta anterior, incluidas las clases que se dieron a otra persona. Las clases reservadas se mantienen.',
  changedMeanwhile: 'Esta oferta acaba de cambiar.',
  noLongerOpen: 'Ya no disponibles',
  acceptChanges: 'Continuar con la oferta modificada',
  saveOffer: 'Confirmar propuesta',
  agreeToRate: 'Aceptar y confirmar propuesta',
  offerSaved: 'Propuesta actualizada',
  withdraw: 'Retirar',
  withdrawQuestion: {
    title: '¿Retirar esta solicitud?',
    body: 'No podrás volver a solicitar esta oferta.',
    confirm: 'Retirar',
  },
  invitedBy: (studio) => `${studio} te invita a enviar tu solicitud.`,
  jobGone: 'Esta oferta ya no está disponible',
  none: {
    title: 'Aún no hay solicitudes',
    body: 'Aquí aparecen las ofertas que solicites y las invitaciones de los estudios.',
  },
  findJobs: 'Buscar ofertas',
};

export const bookings: Catalogue['bookings'] = {
  class: 'Clase',
  wholeBooking: 'Ver toda la reserva',
  giveUp: { instructor: 'No puedo darla', studio: 'Liberar' },
  notBooked: { instructor: 'No tienes reserva para esta clase', studio: 'Nadie tiene reserva' },
  release: 'Liberar clases',
  releaseHint: {
    instructor: (name) =>
      `Se avisa de inmediato a ${name}, para que busque suplente. No se te volverán a ofrecer estas clases.`,
    studio: (name) =>
      `Se avisa a ${name} en cualquier caso. Para buscar a otra persona, se pregunta primero a tus habituales. Una clase cancelada no se puede volver a reservar.`,
  },
  releaseNoteHint: (name) => `Opcional. Solo la ve ${name}.`,
  findSomeoneElse: 'Buscar a otra persona',
  cancelClasses: (isOne) => (isOne ? 'Cancelar la clase' : 'Cancelar las clases'),
  cancelled: (amount) => `Has cancelado ${amount}`,
  isCancelled: 'Cancelada',
  releaseAmount: (amount) => `Liberar ${amount}`,
  released: (amount) => `Has liberado ${amount}`,
  stillBooked: (amount) => `Sigues teniendo reserva para ${amount} sin estar libre.`,
  settle: 'Resolver',
  conflictTitle: 'Reservas en pie',
  conflictHint:
    'Al liberarlas se avisa al estudio, para que busque suplente. Hasta entonces, cuentan contigo.',
  conflictOffline: 'Para esto necesitas conexión. Seguirá aquí hasta que lo resuelvas.',
  conflicts: {
    off: 'En tus días libres',
    far: 'Demasiado lejos de donde estarás',
    clash: 'Cuando tienes otra cosa',
  },
  stayBooked: 'Mantener reserva',
};

export const hiring: Catalogue['hiring'] = {
  applicants: 'Solicitudes',
  applicant: 'Solicitud',
  noApplicants: 'Aún no hay solicitudes',
  stageCounts: {
    new: (count) => counted(count, 'nueva'),
    shortlisted: (count) => counted(count, 'finalista'),
    interview: (count) => `${count} en entrevista`,
    hired: (count) => counted(count, 'aceptada'),
    declined: (count) => counted(count, 'rechazada'),
  },
  noResume: 'Este currículum está oculto.',
  nobodyIn: (stage) => `Nadie en la fase «${stage}»`,
  noNewBody:
    'Aquí aparecen las solicitudes nuevas. En «Quién está libre» hay instructores a los que invitar.',
  swipeHint: 'Desliza una solicitud a la derecha para avanzarla, o a la izquierda para rechazarla.',
  moveTo: {
    new: 'Volver a Nueva',
    shortlisted: 'Finalista',
    interview: 'Entrevista',
    hired: 'Contratar',
    declined: 'Rechazar',
  },
  moved: (name, stage) => `La solicitud de ${name} pasa a «${stage}»`,
  leaveHiredQuestion: (name) => ({
    title: `¿Deshacer la contratación de ${name}?`,
    body: 'Las clases futuras que tenga reservadas en esta oferta vuelven a abrirse.',
    confirm: 'Mover',
  }),
  allApplicants: 'Todas las solicitudes',
  message: (name) => `Escribir a ${name}`,
  hire: (name) => `Contratar a ${name}`,
  book: (amount) => `Reservar ${amount}`,
  bookMore: 'Reservar más clases',
  hireWithoutClasses: 'Contratar sin reservar clases',
  hired: (name) => `Has contratado a ${name}`,
  booked: (name) => `${name} ya tiene la reserva`,
  nothingMore: 'Ahora no se pueden reservar más clases.',
  noTimetable: 'Esta oferta tiene el horario por acordar, así que contratar no reserva clases.',
  whoIsFree: 'Quién está libre',
  freeFor: (free, total) => `Libre para ${free} de ${total}`,
  nothingToCount:
    'Esta oferta no tiene clases abiertas que comparar, así que estos son los instructores de la zona.',
  nobodyFree: {
    title: 'Aún no hay nadie libre',
    body: 'Ningún instructor de la zona enseña este aparato, busca este tipo de trabajo y tiene libres estas horas.',
  },
  browseTalent: 'Explorar talento',
  invite: 'Invitar',
  invited: 'Invitación enviada',
  select: 'Seleccionar',
  selectOne: (name) => `Seleccionar a ${name}`,
  inviteMany: (count) => `Invitar a ${counted(count, 'persona')}`,
  invitedMany: (count, passedOver) =>
    `Has invitado a ${counted(count, 'persona')}${passedOver > 0 ? `. Con solicitud previa o ya no disponibles: ${passedOver}.` : ''}`,
  freeWhen: 'Libre el',
  allDates: 'Todas las fechas',
  chooseJob: '¿A qué oferta quieres invitar?',
  noJobToInviteTo: {
    title: 'No hay ofertas abiertas',
    body: 'Publica una desde Mis ofertas, y luego invita a instructores.',
  },
  coverCalendar: 'Calendario de clases',
  stillOpen: 'Sin cubrir, por orden de fecha',
  nothingOpen: 'Ninguna clase necesita instructor.',
};
