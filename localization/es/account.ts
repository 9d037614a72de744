import type { Catalogue } from '../catalogue';
import { counted, listed } from '../counted';

const roleQuestion = (title: string) => ({
  title,
  body: 'Después, solo el equipo de soporte podrá cambiarlo.',
  confirm: 'Continuar',
});

export const account: Catalogue['account'] = {
  appName: 'Pilates Jobs',
  welcome: 'Trabajo de pilates que encaja en tu semana',
  promises: {
    week: { title: 'Para instructores', detail: 'Mira qué ofertas encajan con las clases que ya das.' },
    cover: { title: 'Para estudios', detail: 'Publica tus clases, mira quién está libre y cúbrelas.' },
    booking: {
      title: 'Nunca dos clases a la vez',
      detail: 'Cada contratación se comprueba con toda la semana.',
    },
  },
  signIn: 'Iniciar sesión',
  signUp: 'Crear cuenta',
  signOut: 'Cerrar sesión',
  email: 'Correo electrónico',
  password: 'Contraseña',
  showPassword: 'Mostrar contraseña',
  hidePassword: 'Ocultar contraseña',
  passwordHint: (min) => `Al menos ${min} caracteres.`,
  forgotPassword: '¿Olvidaste tu contraseña?',
  resetPassword: 'Restablecer contraseña',
  sendResetLink: 'Enviar enlace',
  resetSent: (email) => `Si ${email} tiene una cuenta, el enlace para restablecerla está en camino.`,
  acceptTerms: 'Acepto las condiciones y la política de privacidad',
  termsHint: 'No se permiten abusos, spam ni anuncios falsos.',
  links: { terms: 'Condiciones', privacy: 'Privacidad', support: 'Soporte' },
  chooseRole: '¿Quién eres?',
  roles: {
    instructor: {
      title: 'Instructor/a',
      detail: 'Encuentra trabajo y completa tu agenda.',
      question: roleQuestion('¿Continuar como instructor/a?'),
    },
    studio: {
      title: 'Estudio',
      detail: 'Publica ofertas y contrata instructores.',
      question: roleQuestion('¿Continuar como estudio?'),
    },
  },
  unsent: {
    messages: (count) => counted(count, 'mensaje sin enviar', 'mensajes sin enviar'),
    drafts: (count) => counted(count, 'borrador', 'borradores'),
    availability: 'cambios en tu disponibilidad',
    question: (losses) => ({
      title: '¿Cerrar sesión y perder lo no enviado?',
      body: `Solo este teléfono tiene ${listed(losses, 'y')}. Al cerrar sesión, todo eso se borra.`,
      confirm: 'Cerrar sesión igualmente',
    }),
  },
  delete: 'Eliminar cuenta',
  deleteForGood: 'Eliminar mi cuenta',
  deleteWarning:
    'Se borran tu perfil, tu imagen, tu correo, tu disponibilidad, tus horas ocupadas y tus solicitudes. Tus ofertas se cierran y tus clases futuras se liberan. Los mensajes que enviaste quedan con sus destinatarios, como de «Usuario eliminado». No se puede deshacer.',
};

export const profile: Catalogue['profile'] = {
  editResume: 'Editar currículum',
  viewResume: 'Ver currículum',
  editStudio: 'Editar perfil del estudio',
  language: 'Idioma',
  phoneLanguage: 'El de mi teléfono',
  languageName: 'Español',
};

export const safety: Catalogue['safety'] = {
  menu: 'Denunciar o bloquear',
  report: {
    user: 'Denunciar a este usuario',
    job: 'Denunciar esta oferta',
    message: 'Denunciar este mensaje',
  },
  reason: '¿Qué ocurre?',
  reasonHint: 'Solo lo ve nuestro equipo de soporte.',
  sendReport: 'Enviar denuncia',
  reported: 'Denuncia enviada. Gracias.',
  block: (name) => `Bloquear a ${name}`,
  blockQuestion: (name) => ({
    title: `¿Bloquear a ${name}?`,
    body: 'Ninguna de las dos partes podrá ver a la otra ni escribirle. Se liberan las clases futuras reservadas entre ambas.',
    confirm: 'Bloquear',
  }),
  blocked: (name) => `Has bloqueado a ${name}`,
  blockedUsers: 'Usuarios bloqueados',
  unblock: 'Desbloquear',
  noBlocks: {
    title: 'No has bloqueado a nadie',
    body: 'Para bloquear a alguien, abre el menú de su perfil o de la conversación.',
  },
};
