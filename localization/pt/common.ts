import type { Catalogue } from '../catalogue';
import { counted, duration } from '../counted';

export const tabs: Catalogue['tabs'] = {
  Jobs: 'Vagas',
  Schedule: 'Agenda',
  Applications: 'Candidaturas',
  MyJobs: 'Publicadas',
  Talent: 'Talentos',
  Messages: 'Mensagens',
  Profile: 'Perfil',
};

export const common: Catalogue['common'] = {
  back: 'Voltar',
  cancel: 'Cancelar',
  change: 'Alterar',
  choose: 'Escolher',
  close: 'Fechar',
  copied: 'Copiado, pronto para colar',
  date: 'Data',
  dismiss: 'Dispensar',
  done: 'Pronto',
  from: 'De',
  to: 'Até',
  loading: 'Carregando…',
  none: 'Sem definir',
  publish: 'Publicar',
  reconnect: 'Reconectar',
  retry: 'Tentar de novo',
  save: 'Salvar',
  saveDraft: 'Salvar rascunho',
  deletedUser: 'Usuário excluído',
  removePicture: 'Remover imagem',
  remove: (name) => `Remover ${name}`,
  removeQuestion: (name) => ({ title: 'Remover isto?', body: name, confirm: 'Remover' }),
  characters: (count, limit) => `${count} de ${limit} caracteres`,
  classes: (count) => counted(count, 'aula'),
  weeks: (count) => counted(count, 'semana'),
  minutes: (minutes) => `${minutes} min`,
  duration,
  zoneTime: (city) => `horário de ${city}`,
  offline: 'Sem conexão. Mostrando dados salvos.',
  offlinePublishing: 'Para publicar, é preciso conexão. Suas alterações ficam neste celular.',
  needsConnection: 'Para isso, é preciso conexão.',
  couldNotLoad: 'Não foi possível carregar',
  unreadable: {
    entries: (count) =>
      `Esta versão do app não consegue mostrar ${counted(count, 'item', 'itens')}. Atualize o app.`,
    bookings: (count) =>
      `Esta versão do app não consegue mostrar ${counted(count, 'reserva')} deste calendário. Atualize o app.`,
  },
  update: {
    title: 'Atualize o app',
    body: 'Esta versão é antiga demais para continuar. Seus rascunhos e mensagens não enviadas ficam neste celular, e estarão aqui depois da atualização.',
    action: 'Atualizar',
    signOutQuestion: {
      title: 'Sair?',
      body: 'Os rascunhos e as mensagens não enviadas deste celular serão perdidos.',
      confirm: 'Sair',
    },
  },
  nothingSoFar: 'Nenhum resultado até agora.',
  more: {
    available: 'Mostrar mais',
    stalled: 'Continuar buscando',
    failed: 'Não foi possível carregar mais. Tentar de novo',
  },
  gone: { title: 'Indisponível', body: 'Isto foi removido ou ocultado.' },
  crashed: { title: 'Algo deu errado nesta tela', body: 'O que você salvou está seguro.' },
  draftSaved: 'Rascunho salvo',
  draftOnDevice: 'Rascunho salvo neste celular',
  draftRestored: 'Estas são suas alterações da última vez. Ainda não foram publicadas.',
  discardDraft: 'Descartar alterações',
  discardQuestion: {
    title: 'Descartar suas alterações?',
    body: 'O que você preencheu aqui será perdido.',
    confirm: 'Descartar',
    cancel: 'Continuar editando',
  },
};

export const dates: Catalogue['dates'] = {
  locale: 'pt-BR',
  patterns: () => ({
    date: 'D MMM',
    year: ' YYYY',
    longDay: 'dddd, D [de] MMMM',
    longYear: ' [de] YYYY',
    month: 'MMMM [de] YYYY',
  }),
  weekly: ['Segundas', 'Terças', 'Quartas', 'Quintas', 'Sextas', 'Sábados', 'Domingos'],
};
