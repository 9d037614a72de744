import type { Catalogue } from '../catalogue';

export const phoneCalendar: Catalogue['phoneCalendar'] = {
  title: 'El calendario de tu teléfono',
  pitch:
    'No se reserva nada sobre sus eventos, y tus reservas aparecen en él. De este teléfono solo salen las horas de inicio y fin.',
  connect: 'Conectar mi calendario',
  connectHere: 'Usar el calendario de este teléfono',
  change: 'Elegir calendarios',
  refresh: 'Volver a leerlo',
  counted: 'Calendarios que ocupan tu tiempo',
  countedHint:
    'Se guardan sus horas ocupadas de los próximos seis meses, sin títulos. Los estudios nunca las ven.',
  target: 'Añadir mis reservas a',
  targetHint:
    'Cada clase lleva su estudio, su dirección y una alarma una hora antes. Nunca se cambia ningún otro evento.',
  noTarget: 'Ningún calendario',
  nothingChosen: 'Elige al menos un calendario, para una cosa o la otra.',
  replacesOther:
    'Las horas ocupadas vienen de un solo teléfono a la vez. Estas sustituyen a las guardadas ahora.',
  connectNow: 'Conectar',
  connected: 'Calendario conectado',
  disconnect: 'Desconectar',
  disconnectQuestion: {
    title: '¿Desconectar tu calendario?',
    body: 'Se borran tus horas ocupadas, así que los estudios podrán reservarte en ellas. Tus próximas reservas salen del calendario de este teléfono, pero se mantienen.',
    confirm: 'Desconectar',
  },
  disconnected: 'Calendario desconectado',
  eventsLeft:
    'Tus horas ocupadas se han borrado. No se pudieron quitar tus reservas del calendario de este teléfono.',
  openSettings: 'Abrir ajustes',
  readAt: (when) => `Última lectura del calendario: ${when}`,
  sending: 'Enviando tus nuevas horas ocupadas…',
  reading: 'Leyendo tu calendario…',
  unsent:
    'Tu calendario ha cambiado, y los estudios aún pueden reservarte sobre los eventos nuevos hasta que este teléfono los envíe.',
  keptFrom: (when) => `Siguen contando las horas ocupadas de la última lectura (${when}).`,
  elsewhere: (when) =>
    `Tus horas ocupadas vienen de otro teléfono, o de antes de tu último inicio de sesión, así que este teléfono no las actualiza. Último cambio: ${when}.`,
  busy: 'Ocupado',
  allDay: 'Todo el día',
  notBusy: (dates) => `${dates}. Tu calendario no lo cuenta como ocupado.`,
  takenOff: (dates) => `${dates}. Lo has marcado como libre.`,
  takeOff: (isOneDay) => (isOneDay ? 'Tomarme ese día libre' : 'Tomarme estos días libres'),
  eventTitle: (studio, job) => `${studio}: ${job}`,
  eventNote: 'Reservada en Pilates Jobs. Para dejar esta clase, usa la app: borrarla aquí no cambia nada.',
};
