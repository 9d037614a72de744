import type { Catalogue } from '../catalogue';

export const phoneCalendar: Catalogue['phoneCalendar'] = {
  title: 'O calendário do seu celular',
  pitch:
    'Nada é reservado em cima dos eventos dele, e suas reservas aparecem nele. Só os horários de início e fim saem deste celular.',
  connect: 'Conectar meu calendário',
  connectHere: 'Usar o calendário deste celular',
  change: 'Escolher calendários',
  refresh: 'Ler de novo',
  counted: 'Calendários que ocupam seu tempo',
  countedHint:
    'Os horários ocupados dos próximos seis meses são guardados, sem títulos. Os estúdios nunca os veem.',
  target: 'Adicionar minhas reservas a',
  targetHint:
    'Cada aula leva o estúdio, o endereço e um alarme uma hora antes. Nenhum outro evento é alterado.',
  noTarget: 'Nenhum calendário',
  nothingChosen: 'Escolha pelo menos um calendário, para uma coisa ou outra.',
  replacesOther:
    'Os horários ocupados vêm de um celular por vez. Estes substituem os que estão guardados agora.',
  connectNow: 'Conectar',
  connected: 'Calendário conectado',
  disconnect: 'Desconectar',
  disconnectQuestion: {
    title: 'Desconectar seu calendário?',
    body: 'Seus horários ocupados são apagados, então os estúdios poderão reservá-los. Suas próximas reservas saem do calendário deste celular, mas continuam valendo.',
    confirm: 'Desconectar',
  },
  disconnected: 'Calendário desconectado',
  eventsLeft:
    'Seus horários ocupados foram apagados. Não foi possível tirar suas reservas do calendário deste celular.',
  openSettings: 'Abrir ajustes',
  readAt: (when) => `Última leitura do calendário: ${when}`,
  sending: 'Enviando seus novos horários ocupados…',
  reading: 'Lendo seu calendário…',
  unsent:
    'Seu calendário mudou, e os estúdios ainda podem reservar em cima dos novos eventos até este celular enviá-los.',
  keptFrom: (when) => `Os horários ocupados da última leitura (${when}) continuam valendo.`,
  elsewhere: (when) =>
    `Seus horários ocupados vêm de outro celular, ou de antes da última vez que você entrou, então este celular não os atualiza. Última alteração: ${when}.`,
  busy: 'Ocupado',
  allDay: 'Dia inteiro',
  notBusy: (dates) => `${dates}. Seu calendário não conta isto como ocupado.`,
  takenOff: (dates) => `${dates}. Você marcou como folga.`,
  takeOff: (isOneDay) => (isOneDay ? 'Folgar nesse dia' : 'Folgar nestes dias'),
  eventTitle: (studio, job) => `${studio}: ${job}`,
  eventNote: 'Reservada no Pilates Jobs. Para desistir desta aula, use o app: excluir aqui não muda nada.',
};
