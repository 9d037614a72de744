import type { Catalogue } from '../catalogue';
import { counted } from '../counted';

export const messages: Catalogue['messages'] = {
  message: 'Mensagem',
  send: 'Enviar',
  newMessage: 'Nova mensagem',
  viewProfile: 'Ver perfil',
  sending: 'Enviando…',
  waiting: 'Aguardando conexão',
  unsent: 'Ainda não enviada',
  refused: 'Não enviada',
  toLatest: (unread) => (unread > 0 ? counted(unread, 'mensagem nova', 'mensagens novas') : 'Mais recentes'),
  refusals: {
    closed: 'Não enviada. Não é possível escrever para esta pessoa.',
    unanswered: 'Não enviada. Você pode enviar 20 mensagens antes da primeira resposta.',
  },
  blockedThreads: 'Conversas encerradas',
  noBlockedThreads: {
    title: 'Nenhuma conversa encerrada',
    body: 'As conversas que não podem continuar ficam aqui, para você ainda poder denunciá-las.',
  },
  discard: 'Excluir',
  closed: 'Você não pode mais escrever para esta pessoa.',
  unread: (count) => counted(count, 'não lida'),
  markRead: 'Marcar como lida',
  clearAll: 'Marcar tudo como lido',
  holdHint: 'Segure para marcar como lida',
  reportHint: 'Segure para denunciar',
  none: 'Nenhuma mensagem ainda',
  sayHello: 'Escreva a primeira abaixo.',
  noneBody: {
    instructor: 'Para escrever a um estúdio, abra-o em Vagas.',
    studio: 'Para escrever a um instrutor, abra o currículo em Talentos.',
  },
};

export const notices: Catalogue['notices'] = {
  title: 'Notificações',
  bell: (count) => `Notificações, ${count} por ler`,
  unread: 'Não lida',
  none: 'Nada por enquanto',
  noneBody: {
    instructor: 'Aqui aparecem as novidades das suas candidaturas e as vagas que se encaixam.',
    studio: 'Aqui aparecem as novidades de candidaturas e aulas liberadas.',
  },
  someone: { instructor: 'O estúdio', studio: 'Um instrutor' },
  needsCover: (jobTitle) => `⚠️ Sem instrutor: ${jobTitle}`,
  moved: (who, stage) => `${who} passou sua candidatura para “${stage}”.`,
  declined: (who) => `${who} recusou sua candidatura.`,
  hired: (who, when) =>
    when ? `${who} contratou você para ${when}.` : `${who} contratou você. Nenhuma aula está reservada.`,
  noLongerBooked: (when) => `Você não tem mais reserva para ${when}.`,
  confirmOffer: 'Confirme sua proposta para que possam reservar suas aulas.',
  booked: (who, when) => `${who} também reservou você para ${when}.`,
  released: {
    instructor: (who, when) => `${who} cancelou sua reserva para ${when}.`,
    studio: (who, when) => `${who} não pode cumprir a reserva para ${when}.`,
  },
  jobChanged: (who) => `${who} alterou esta vaga.`,
  dropped: (when) => `Sua proposta não inclui mais ${when}.`,
  rate: (rate) => `Valor: ${rate}.`,
  bookedKeepRate: 'As aulas já reservadas mantêm o pagamento.',
  agreeToRate: 'Ninguém pode reservar você por este valor sem que você concorde.',
  jobFilled: (who, when) =>
    `${who} preencheu esta vaga.${when ? ` Outra pessoa tem a reserva para ${when}.` : ''}`,
  jobEnded: (who) => `Esta vaga de ${who} não tem mais aulas abertas.`,
  jobClosed: (who, when) =>
    `Esta vaga de ${who} foi encerrada.${when ? ` Não é mais possível reservar você para ${when}.` : ''}`,
  invited: (who, when) => `${who} convidou você a se candidatar${when ? ` para ${when}` : ''}.`,
  opening: (who, when) =>
    `${who} tem aulas que cabem na sua agenda.${when ? ` Você está livre para ${when}.` : ''}`,
  openingAway: (who, when, site) =>
    `${who} está contratando em ${site}.${when ? ` Se for, você está livre para ${when}.` : ''}`,
  applied: (who, when) => `${who} se candidatou${when ? ` para ${when}` : ''}.`,
  offerChanged: (who, when) => (when ? `${who} agora propõe ${when}.` : `${who} alterou a proposta.`),
  withdrawn: (who, when) => `${who} retirou a candidatura${when ? ` e não propõe mais ${when}` : ''}.`,
  regularAdded: (who) =>
    `${who} incluiu você na lista de confiança. Você fica sabendo primeiro das substituições, e o seu sim já reserva a aula.`,
  regularAsked: (who) => `${who} pede para entrar na sua lista de confiança.`,
  coverAsked: (who, when, site) => `${who} precisa de substituição em ${site}. Você pode assumir ${when}?`,
  coverOpening: (who, when, site) =>
    `${who} precisa de substituição temporária em ${site}. Você está livre para ${when}.`,
  coverTaken: (who, when, site) => `${who} assumiu ${when} em ${site}, e já tem a reserva.`,
  coverBooked: (who, when, site) => `Você tem reserva com ${who} em ${site} para ${when}.`,
  coverFound: (who, when) => `${who} conseguiu substituição para ${when}.`,
  coverWarning: (_who, when) => `Ainda não há ninguém para ${when}.`,
  coverFilled: (who, when) => `Já resolvido: ${who} tem alguém para ${when}.`,
  coverCancelled: (who, when) => `${who} cancelou o pedido de substituição para ${when}.`,
  coverMissed: (who, when) => `O pedido de substituição de ${who} para ${when} foi encerrado.`,
  pay: (pay) => `Pagamento: ${pay}.`,
  note: (note) => `“${note}”`,
  other: () => 'Há novidades sobre esta vaga. Atualize o app para ler.',
  channel: 'Mensagens e novidades',
  switches: {
    pushMessages: 'Avisos de mensagens',
    pushNotices: 'Avisos de candidaturas e vagas',
    jobAlerts: 'Alertas de vagas que se encaixam',
    coverStartsByItself: 'Chamar a lista após uma desistência',
    coverOpensToAll: 'Depois, chamar todos da região',
    coverNeedsConfirming: 'Eu confirmo cada sim',
  },
  alertsHint: (limit) =>
    `No máximo ${limit} por dia de vagas novas, e ${limit} de cada estúdio para substituições.`,
  pushOff: 'Este celular não mostra notificações do app.',
  allowPush: 'Permitir notificações',
};
