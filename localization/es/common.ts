import type { Catalogue } from '../catalogue';
import { counted, duration } from '../counted';

export const tabs: Catalogue['tabs'] = {
  Jobs: 'Ofertas',
  Schedule: 'Agenda',
  Applications: 'Solicitudes',
  MyJobs: 'Mis ofertas',
  Talent: 'Talento',
  Messages: 'Mensajes',
  Profile: 'Perfil',
};

export const common: Catalogue['common'] = {
  back: 'Atrás',
  cancel: 'Cancelar',
  change: 'Cambiar',
  choose: 'Elegir',
  close: 'Cerrar',
  copied: 'Copiado, listo para pegar',
  date: 'Fecha',
  dismiss: 'Descartar',
  done: 'Listo',
  from: 'Desde',
  to: 'Hasta',
  loading: 'Cargando…',
  none: 'Sin indicar',
  publish: 'Publicar',
  reconnect: 'Reconectar',
  retry: 'Reintentar',
  save: 'Guardar',
  saveDraft: 'Guardar borrador',
  deletedUser: 'Usuario eliminado',
  removePicture: 'Quitar imagen',
  remove: (name) => `Quitar ${name}`,
  removeQuestion: (name) => ({ title: '¿Quitar esto?', body: name, confirm: 'Quitar' }),
  characters: (count, limit) => `${count} de ${limit} caracteres`,
  classes: (count) => counted(count, 'clase'),
  weeks: (count) => counted(count, 'semana'),
  minutes: (minutes) => `${minutes} min`,
  duration,
  zoneTime: (city) => `hora de ${city}`,
  offline: 'Sin conexión. Se muestran datos guardados.',
  offlinePublishing: 'Para publicar necesitas conexión. Tus cambios se guardan en este teléfono.',
  needsConnection: 'Para esto necesitas conexión.',
  couldNotLoad: 'No se pudo cargar',
  unreadable: {
    entries: (count) => `Esta versión de la app no puede mostrar ${counted(count, 'elemento')}. Actualízala.`,
    bookings: (count) =>
      `Esta versión de la app no puede mostrar ${counted(count, 'reserva')} de este calendario. Actualízala.`,
  },
  update: {
    title: 'Actualiza la app',
    body: 'Esta versión es demasiado antigua para continuar. Tus borradores y mensajes sin enviar siguen en este teléfono, y ahí estarán tras actualizar.',
    action: 'Actualizar',
    signOutQuestion: {
      title: '¿Cerrar sesión?',
      body: 'Se perderán los borradores y mensajes sin enviar de este teléfono.',
      confirm: 'Cerrar sesión',
    },
  },
  nothingSoFar: 'Sin resultados por ahora.',
  more: { available: 'Mostrar más', stalled: 'Seguir buscando', failed: 'No se pudo cargar más. Reintentar' },
  gone: { title: 'No disponible', body: 'Esto se ha eliminado u ocultado.' },
  crashed: { title: 'Algo falló en esta pantalla', body: 'Lo que guardaste está a salvo.' },
  draftSaved: 'Borrador guardado',
  draftOnDevice: 'Borrador guardado en este teléfono',
  draftRestored: 'Estos son tus cambios de la última vez. Aún no están publicados.',
  discardDraft: 'Descartar cambios',
  discardQuestion: {
    title: '¿Descartar tus cambios?',
    body: 'Se perderá lo que has escrito aquí.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
};

export const dates: Catalogue['dates'] = {
  locale: 'es',
  patterns: () => ({
    date: 'D MMM',
    year: ' YYYY',
    longDay: 'dddd, D [de] MMMM',
    longYear: ' [de] YYYY',
    month: 'MMMM [de] YYYY',
  }),
  weekly: ['Lunes', 'Martes', 'Miércoles', 'Jueves', 'Viernes', 'Sábados', 'Domingos'],
};
