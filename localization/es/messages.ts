import type { Catalogue } from '../catalogue';
import { counted } from '../counted';

export const messages: Catalogue['messages'] = {
  message: 'Mensaje',
  send: 'Enviar',
  newMessage: 'Mensaje nuevo',
  viewProfile: 'Ver perfil',
  sending: 'Enviando…',
  waiting: 'Esperando conexión',
  unsent: 'Aún sin enviar',
  refused: 'No enviado',
  toLatest: (unread) =>
    unread > 0 ? counted(unread, 'mensaje nuevo', 'mensajes nuevos') : 'Lo más reciente',
  refusals: {
    closed: 'No enviado. No se puede escribir a esta persona.',
    unanswered: 'No enviado. Puedes enviar 20 mensajes antes de su primera respuesta.',
  },
  blockedThreads: 'Conversaciones cerradas',
  noBlockedThreads: {
    title: 'No hay conversaciones cerradas',
    body: 'Aquí se guardan las conversaciones que ya no pueden seguir, para que aún puedas denunciarlas.',
  },
  discard: 'Eliminar',
  closed: 'Ya no puedes escribir a esta persona.',
  unread: (count) => `${count} sin leer`,
  markRead: 'Marcar como leído',
  clearAll: 'Marcar todo como leído',
  holdHint: 'Mantén pulsado para marcar como leído',
  reportHint: 'Mantén pulsado para denunciar',
  none: 'Aún no hay mensajes',
  sayHello: 'Escribe el primero abajo.',
  noneBody: {
    instructor: 'Para escribir a un estudio, ábrelo desde Ofertas.',
    studio: 'Para escribir a un instructor, abre su currículum desde Talento.',
  },
};

export const notices: Catalogue['notices'] = {
  title: 'Notificaciones',
  bell: (count) => `Notificaciones, ${count} sin leer`,
  unread: 'Sin leer',
  none: 'Nada por ahora',
  noneBody: {
    instructor: 'Aquí aparecen las novedades de tus solicitudes y las ofertas que te encajan.',
    studio: 'Aquí aparecen las novedades de solicitudes y clases liberadas.',
  },
  someone: { instructor: 'El estudio', studio: 'Un instructor' },
  needsCover: (jobTitle) => `⚠️ Sin cubrir: ${jobTitle}`,
  moved: (who, stage) => `${who} pasó tu solicitud a «${stage}».`,
  declined: (who) => `${who} rechazó tu solicitud.`,
  hired: (who, when) =>
    when ? `${who} te contrató para ${when}.` : `${who} te contrató. No hay clases reservadas.`,
  noLongerBooked: (when) => `Ya no tienes reserva para ${when}.`,
  confirmOffer: 'Confirma tu propuesta para que puedan reservarte clases.',
  booked: (who, when) => `${who} también te reservó para ${when}.`,
  released: {
    instructor: (who, when) => `${who} canceló tu reserva para ${when}.`,
    studio: (who, when) => `${who} no puede dar lo reservado para ${when}.`,
  },
  jobChanged: (who) => `${who} modificó esta oferta.`,
  dropped: (when) => `Tu propuesta ya no incluye ${when}.`,
  rate: (rate) => `Tarifa: ${rate}.`,
  bookedKeepRate: 'Las clases ya reservadas mantienen su pago.',
  agreeToRate: 'No pueden reservarte con esta tarifa si no la aceptas.',
  jobFilled: (who, when) =>
    `${who} cubrió esta oferta.${when ? ` Otra persona tiene la reserva para ${when}.` : ''}`,
  jobEnded: (who) => `A esta oferta de ${who} no le quedan clases abiertas.`,
  jobClosed: (who, when) =>
    `Esta oferta de ${who} se ha cerrado.${when ? ` Ya no pueden reservarte para ${when}.` : ''}`,
  invited: (who, when) => `${who} te invita a enviar tu solicitud${when ? ` para ${when}` : ''}.`,
  opening: (who, when) =>
    `${who} tiene clases que encajan en tu agenda.${when ? ` Estás libre para ${when}.` : ''}`,
  openingAway: (who, when, site) =>
    `${who} busca instructor en ${site}.${when ? ` Si vas, estás libre para ${when}.` : ''}`,
  applied: (who, when) => `${who} envió su solicitud${when ? ` para ${when}` : ''}.`,
  offerChanged: (who, when) => (when ? `${who} ahora propone ${when}.` : `${who} cambió su propuesta.`),
  withdrawn: (who, when) => `${who} retiró su solicitud${when ? ` y ya no propone ${when}` : ''}.`,
  regularAdded: (who) =>
    `${who} te añadió a sus habituales. Te avisará primero de las suplencias, y tu sí te reserva la clase.`,
  regularAsked: (who) => `${who} pide estar entre tus habituales.`,
  coverAsked: (who, when, site) => `${who} busca suplente en ${site}. ¿Puedes cubrir ${when}?`,
  coverOpening: (who, when, site) =>
    `${who} busca una suplencia temporal en ${site}. Estás libre para ${when}.`,
  coverTaken: (who, when, site) => `${who} aceptó cubrir ${when} en ${site}, y ya tiene la reserva.`,
  coverBooked: (who, when, site) => `Tienes reserva con ${who} en ${site} para ${when}.`,
  coverFound: (who, when) => `${who} ya tiene suplente para ${when}.`,
  coverWarning: (_who, when) => `Aún no hay nadie para ${when}.`,
  coverFilled: (who, when) => `Ya está cubierta: ${who} tiene a alguien para ${when}.`,
  coverCancelled: (who, when) => `${who} canceló su petición de suplencia para ${when}.`,
  coverMissed: (who, when) => `La petición de suplencia de ${who} para ${when} ha terminado.`,
  pay: (pay) => `Pago: ${pay}.`,
  note: (note) => `«${note}»`,
  other: () => 'Hay novedades de esta oferta. Actualiza la app para leerlas.',
  channel: 'Mensajes y novedades',
  switches: {
    pushMessages: 'Avisos de mensajes',
    pushNotices: 'Avisos de solicitudes y ofertas',
    jobAlerts: 'Alertas de ofertas que encajan',
    coverStartsByItself: 'Avisar a los habituales tras una baja',
    coverOpensToAll: 'Después, avisar a toda la zona',
    coverNeedsConfirming: 'Confirmar yo cada sí',
  },
  alertsHint: (limit) =>
    `Como mucho ${limit} al día de ofertas nuevas, y ${limit} de cada estudio para suplencias.`,
  pushOff: 'Este teléfono no muestra notificaciones de la app.',
  allowPush: 'Permitir notificaciones',
};
