import type { Catalogue } from '../catalogue';

export const relocation: Catalogue['relocation'] = {
  applying: (city) =>
    `Se valoran como si te quedaras en ${city}, sin tus clases de casa. El estudio sabrá que te mudarías.`,
  wouldDisplace: (amount) => `Si vas, no podrás dar lo que tienes reservado: ${amount}.`,
  wouldRelocate: 'Se mudaría por este trabajo',
  lacksTrip: (city) => `Tienes clases reservadas en ${city}, pero ningún viaje allí.`,
  offerTrip: (city, dates) => `Añade un viaje a ${city} (${dates}), para que tu agenda sepa dónde estás.`,
  noEnd:
    'Este trabajo no tiene fecha de fin. Cuando te mudes, cambia la ciudad de tu currículum y termina tus clases en otros sitios.',
  displacesNothing: 'No afecta a ninguna de tus clases.',
  displacesBooking: (studio, amount) => `Demasiado lejos para dar clase en ${studio}: ${amount}`,
  bookingsStay: 'Las clases reservadas se mantienen hasta que las liberes.',
  displacesElsewhere: (name, amount) => `Faltarías en ${name}: ${amount}`,
  addTrip: 'Añadir este viaje',
  tripAdded: 'Viaje añadido',
  alerts: 'Alertas por país',
  alertsHint: 'Entérate de sus nuevas ofertas fijas y de temporada a más de 100 km de tu casa.',
  alertsNeedWilling:
    'Solo llegan mientras tu currículum publicado diga que tienes disponibilidad para mudarte.',
  tapCountry: 'Toca un país para añadirlo.',
  addCountry: 'Añadir un país',
};

export const sharing: Catalogue['sharing'] = {
  shareJob: 'Compartir esta oferta',
  shareStudio: 'Compartir este estudio',
  job: (title, studio, terms) => `${studio} busca instructor: ${title} · ${terms}`,
  studio: (name, place) => `${name} (${place}) está en Pilates Jobs.`,
  app: 'Instructores y estudios de pilates se encuentran en Pilates Jobs.',
  toTeachers: (studio) => `${studio} publica sus clases y suplencias en Pilates Jobs. Únete.`,
  toStudios:
    'Encuentro mis clases en Pilates Jobs. Publica allí las tuyas y mira quién está libre para darlas.',
  inviteTeachers: 'Invita a tus instructores',
  inviteStudios: 'Invita a tus estudios',
  alerts: {
    jobs: 'Recibirás una alerta cuando se publique en tu radio una oferta que te encaje.',
    jobsOnceReady:
      'Publica tu currículum y define tu horario, y recibirás una alerta cuando una oferta te encaje.',
    jobsOff: 'Activa las alertas de ofertas en Perfil, y sabrás cuándo una te encaja.',
    teachers:
      'Los instructores reciben una alerta cuando publicas una oferta que les encaja, y tú, cuando la solicitan.',
    applicants: 'Recibirás una alerta cuando alguien envíe su solicitud.',
  },
  signInToOpen: 'Crea una cuenta o inicia sesión, y se abrirá el enlace.',
  page: {
    open: 'Abrir en la app',
    about:
      'Los instructores ven qué ofertas encajan en su semana. Los estudios ven quién está libre y cubren sus clases.',
    closed: 'Esta oferta no admite solicitudes.',
    getIt: '¿Aún no tienes la app? Descárgala y vuelve a abrir este enlace.',
    searchStore:
      '¿Aún no tienes la app? Busca Pilates Jobs en la tienda de tu teléfono y vuelve a abrir este enlace.',
  },
};
