import type { Catalogue } from '../catalogue';
import { counted } from '../counted';
import { common, dates } from './common';

export const jobs: Catalogue['jobs'] = {
  job: 'Vaga',
  lists: { jobs: 'Vagas', studios: 'Estúdios' },
  statuses: { open: 'Abertas', draft: 'Rascunhos', closed: 'Encerradas' },
  noMatches: {
    title: 'Nenhuma vaga corresponde a estes filtros',
    body: 'Tente menos filtros ou outras palavras, ou volte em breve.',
  },
  noneOfStatus: {
    open: {
      title: 'Nenhuma vaga aberta',
      body: 'Publique uma vaga, e os instrutores para quem ela serve são avisados.',
    },
    draft: { title: 'Nenhum rascunho', body: 'As vagas que você salvar sem publicar ficam aqui.' },
    closed: {
      title: 'Nenhuma vaga encerrada',
      body: 'As vagas vêm para cá quando terminam ou quando você as encerra.',
    },
  },
  post: 'Publicar vaga',
  postAgain: 'Publicar de novo',
  edit: 'Editar vaga',
  jobTitle: 'Título',
  type: 'Tipo',
  description: 'Descrição',
  timetable: 'Aulas',
  apparatus: 'Aparelhos necessários',
  rate: 'Valor',
  rateHint: 'Opcional. Com um valor, os instrutores podem comparar sua vaga e fazer as contas.',
  rateEditHint:
    'As aulas reservadas mantêm o pagamento. Se não for um aumento, quem se candidatou precisa concordar antes de você reservar.',
  pay: 'Pagamento em palavras',
  payHint: 'Opcional, como “mais R$ 5 por aluno acima de seis”.',
  editHint:
    'As aulas que você mudar ou remover saem das propostas. Quem se candidatou fica sabendo disso, e de mudanças de pagamento, datas ou unidade.',
  leftOut: (amount) =>
    `Fica de fora o que está cancelado, reservado ou ainda aberto em outra publicação desta vaga: ${amount}.`,
  changes: {
    pay: (before, after) => `Pagamento: ${after || 'não informado'} (antes: ${before || 'não informado'}).`,
    rate: (before, after) => `Valor: ${after || 'não informado'} (antes: ${before || 'não informado'}).`,
    dates: (dates) => `Datas: ${dates}.`,
    city: (city) => `Novo local: ${city}.`,
  },
  notIncluded: 'Fora desta vaga',
  onThisPhone: 'Só neste celular',
  changedOnThisPhone: 'Alterada neste celular',
  manage: 'Gerenciar vaga',
  view: 'Ver vaga',
  saveChanges: 'Salvar alterações',
  published: 'Vaga publicada',
  publishedAlreadyQuestion: (title) => ({
    title: 'Criar uma vaga separada?',
    body: `Uma versão anterior já está publicada, como “${title}”. Para alterar aquela, abra-a em Publicadas.`,
    confirm: 'Criar vaga separada',
  }),
  updated: 'Alterações salvas',
  close: 'Encerrar vaga',
  closeQuestion: {
    title: 'Encerrar esta vaga?',
    body: 'As aulas reservadas continuam valendo, mas não será possível reservar outras, então contrate antes quem você quiser. Quem se candidatou recebe um aviso, e a vaga não pode ser reaberta.',
    confirm: 'Encerrar vaga',
  },
  deleteDraft: 'Excluir rascunho',
  deleteQuestion: { title: 'Excluir este rascunho?', body: 'Não é possível desfazer.', confirm: 'Excluir' },
  removed: 'Vaga removida',
  featured: 'Destaque',
  states: { draft: 'Rascunho', filled: 'Preenchida', ended: 'Sem aulas restantes', closed: 'Encerrada' },
  cover: (covered, total, weeks) =>
    `Preenchidas: ${covered} de ${total}${weeks ? ` em ${weeks} semanas` : ''}`,
};

export const timetable: Catalogue['timetable'] = {
  rhythm: 'Quando',
  rhythms: { weekly: 'Toda semana', once: 'Um dia', agreed: 'A combinar' },
  agreedHint: 'Informe os horários para ver quem está livre e reservar as aulas ao contratar.',
  toBeAgreed: 'Horários a combinar',
  startDate: 'Data de início',
  endDate: 'Data de término',
  noEnd: 'Sem data de término',
  clearDates: 'Limpar datas',
  days: 'Dias',
  start: (position) => `Início da aula ${position}`,
  addTime: 'Adicionar horário',
  length: 'Duração em minutos',
  addGroup: 'Outros dias em outros horários',
  removeGroup: 'Remover estas aulas',
  skipped: 'Datas puladas',
  skipHint: 'Dias sem aula',
  except: (dates) => `Sem aula: ${dates}`,
  ongoing: 'Sem data de término',
  starting: (date) => `A partir de ${date}`,
  until: (date) => `Até ${date}`,
  classesAWeek: (weekly, extra) =>
    `${common.classes(weekly)} por semana${extra > 0 ? ` e mais ${extra}` : ''}`,
  withNoEnd: (date) => `a partir de ${date}, sem término`,
  spanExcept: (span, dates) => `${span}, exceto ${dates}`,
  andMoreDates: (dates, count) => `${dates} e mais ${counted(count, 'data')}`,
  andAlso: (amount) => `e mais ${amount}`,
  showAll: 'Ver todas as datas',
  showFewer: 'Ver menos datas',
  every: (weekday, time) => `${dates.weekly[weekday - 1]}, ${time}`,
  dates: 'Datas',
  datesOf: (slot) => `Datas: ${slot}`,
  selectAll: 'Marcar todas',
  selectNone: 'Limpar',
  noteOnSome: (note, dates) => `${note}: ${dates}`,
  ticked: (amount) => `Seleção: ${amount}`,
  laterDates: 'Ver datas seguintes',
};

export const purchases: Catalogue['purchases'] = {
  title: 'Compras',
  feature: 'Destacar esta vaga',
  explanation: (days) => `Uma vaga em destaque aparece primeiro, com um selo, por ${days} dias.`,
  buy: (price) => (price ? `Destacar esta vaga · ${price}` : 'Destacar esta vaga'),
  endsEarly: (when, days) =>
    `Esta vaga sai da lista antes de completar ${days} dias (${when}). O destaque termina junto, pelo preço cheio.`,
  useSaved: 'Usar minha compra guardada',
  saved: (count) => `Você tem ${counted(count, 'destaque pago', 'destaques pagos')} para usar.`,
  featuredUntil: (when) => `Em destaque até ${when}`,
  verifying: 'Pago e aguardando verificação. Isso termina sozinho, mesmo que você feche o app.',
  covered: 'Esta vaga não tem aulas abertas, então não aparece na lista e não pode ser destacada.',
  outcomes: {
    featured: 'Sua vaga já está em destaque',
    saved: 'Sua compra ficou guardada em Compras, para qualquer vaga aberta.',
    pending: 'A loja está aguardando a confirmação do seu pagamento.',
    refused: 'A loja não confirmou esta compra. Se houve cobrança, fale com o suporte.',
    failed: 'A compra não foi concluída, e nada mudou.',
  },
};
