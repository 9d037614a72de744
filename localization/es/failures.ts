import type { Catalogue } from '../catalogue';

export const failures: Catalogue['failures'] = {
  offline: 'No tienes conexión. Conéctate e inténtalo de nuevo.',
  unreachable: 'No se pudo contactar con el servidor. Revisa tu conexión e inténtalo de nuevo.',
  unconfirmed:
    'No llegó respuesta, así que puede que se haya hecho o no. Si lo reintentas, no se hará dos veces.',
  unreadable:
    'Esta versión de la app no puede abrir esto. No se ha perdido nada. Actualízala o contacta con soporte.',
  denied: 'El servidor no lo permitió. Puede que algo haya cambiado desde que abriste esta pantalla.',
  unexpected: 'Algo salió mal. Inténtalo de nuevo.',
  badRequest: 'El servidor no pudo aceptarlo. Revisa lo que escribiste o actualiza la app.',
  tooOften: 'Demasiados intentos. Espera un rato e inténtalo de nuevo.',
  wrongSignIn: 'El correo o la contraseña no son correctos.',
  wrongPassword: 'La contraseña no es correcta.',
  badEmail: 'Este correo no es válido.',
  emailTaken: 'Este correo ya tiene una cuenta. Inicia sesión.',
  weakPassword: 'Elige una contraseña más segura.',
  accountClosed: 'Esta cuenta está cerrada. Contacta con soporte.',
  roleFixed: 'Esta cuenta ya tiene un rol. Soporte puede cambiarlo.',
  locationDenied:
    'La ubicación está desactivada para esta app. Puedes permitirla en los ajustes del teléfono.',
  noPosition: 'Tu teléfono no pudo saber dónde está.',
  notInCity: 'Ahora no estás en esa ciudad, así que la posición no cambió.',
  pastedElsewhere:
    'Esa posición está a más de 60 km de la ciudad. Revisa la ciudad, y que la latitud vaya primero.',
  badCoordinates: 'Esto no son coordenadas. Tienen esta forma: 51.5072, -0.1276.',
  noCentre: 'No se encontró el centro de esa ciudad. Vuelve a elegirla.',
  siteInUse:
    'Una sede con ofertas abiertas o clases reservadas no se puede quitar ni llevar a otra ciudad. Añade otra sede, y antes mueve o cierra esas ofertas.',
  siteGone: 'Esa sede se ha eliminado. Elige otra.',
  calendarDenied:
    'Esta app no puede leer tu calendario. Puedes darle acceso completo en los ajustes del teléfono.',
  calendarGone:
    'Un calendario que elegiste se ha eliminado u ocultado. Vuelve a elegir tus calendarios en Disponibilidad.',
  calendarUnreadable: 'No se pudo leer tu calendario.',
  calendarUnwritable: 'Algunas de tus reservas no se pudieron poner en tu calendario, o quitar de él.',
  calendarTooFull:
    'Estos calendarios tienen más de 10 000 eventos, o 5000 franjas ocupadas, en seis meses. Elige menos calendarios.',
  badPhoto: 'No se pudo leer esa imagen. Elige otra.',
  availabilityFull:
    'Tu disponibilidad admite 1000 entradas con fecha, 50 viajes y 1000 clases semanales en otros sitios con 1000 fechas omitidas. Quita algunas primero.',
  editConflict:
    'Esto también se cambió en otro dispositivo, y los cambios no son compatibles. Revísalo y guarda de nuevo.',
  studioProfileFirst: 'Guarda primero el perfil de tu estudio.',
  tooManyOpenJobs: 'Un estudio puede tener 200 ofertas abiertas. Cierra algunas primero.',
  tooManyDrafts: 'Un estudio puede tener 100 borradores. Publica o elimina algunos primero.',
  tooManyPublished:
    'Un estudio puede publicar 100 ofertas al día. Guárdala como borrador y publícala mañana.',
  jobClosed: 'Esta oferta está cerrada.',
  jobFilled: 'Todas las clases de esta oferta ya tienen instructor, así que no admite solicitudes.',
  jobEnded: 'La última clase de esta oferta ya empezó, así que no admite solicitudes.',
  jobGone: 'Esta oferta ya no está disponible.',
  jobChanged: 'Esta oferta acaba de cambiar, así que no se envió nada. Revísala primero.',
  nothingLeftToPost:
    'Todas estas clases están reservadas o siguen abiertas en otra publicación de esta oferta. Elige otras fechas u horas.',
  declined: 'El estudio rechazó esta solicitud, así que su propuesta no se puede cambiar.',
  releaseFirst: 'Eso movería o quitaría una clase reservada. Libérala primero desde la contratación.',
  alreadyApplied: 'Ya enviaste tu solicitud',
  alreadyHired: 'Acaban de contratarte, así que libera las clases en su lugar.',
  sheApplied: 'Esta persona ya envió su solicitud a esta oferta.',
  withdrawn: 'Esta solicitud se ha retirado.',
  personUnavailable: 'Esta persona ya no está disponible.',
  hireChanged:
    'Algunas de esas clases ya no son posibles, así que no se reservó nada. Estas son las que quedan.',
  tooIntricate: 'Esta oferta está dividida en demasiadas partes. Publica el resto como una oferta nueva.',
  resumeFirst: 'Publica primero tu currículum, para que el estudio vea quién lo pide.',
  tooManyRegulars: 'Un estudio puede tener 200 habituales. Quita algunos primero.',
  tooManyRequests:
    'Un estudio puede enviar 50 peticiones de suplencia al día. Publica una oferta o inténtalo mañana.',
  regularsOnly: 'Por ahora, solo está abierta a los habituales del estudio.',
  notRegular: 'Solo los habituales de este estudio pueden responder a esta petición.',
  noClassChosen: 'Elige al menos una clase.',
  classStarted: 'Esa clase ya ha empezado.',
  classNotOpen: 'Una de esas clases ya no necesita instructor. Mira cuáles quedan.',
  alreadyCovered: 'Ya está cubierta',
  alreadyBooked: 'Ya tienes esta reserva. Para dejarla, abre la clase.',
  requestCancelled: 'Esta petición se ha cancelado.',
  coverChanged: 'Algunas de esas clases acaban de cubrirse, así que no se reservó nada. Mira cuáles quedan.',
  notFree: 'Tu agenda ha cambiado y no estás libre para todas. No se reservó nada.',
  openedAlready: 'Ya se avisó a toda la zona.',
  coverNotEditable: 'Una petición de suplencia no se puede editar. Cancélala y envía otra.',
  purchasesUnavailable: 'Las compras no están disponibles en esta versión de la app.',
};
