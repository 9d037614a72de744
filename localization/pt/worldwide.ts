import type { Catalogue } from '../catalogue';

export const relocation: Catalogue['relocation'] = {
  applying: (city) =>
    `As aulas são avaliadas como se você ficasse em ${city}, sem as que dá perto de casa. O estúdio fica sabendo que você se mudaria.`,
  wouldDisplace: (amount) => `Se for, você não poderá dar o que já tem reservado: ${amount}.`,
  wouldRelocate: 'Mudaria de cidade por esta vaga',
  lacksTrip: (city) => `Você tem aulas reservadas em ${city}, mas nenhuma viagem para lá.`,
  offerTrip: (city, dates) =>
    `Adicione uma viagem para ${city} (${dates}), para sua agenda saber onde você está.`,
  noEnd:
    'Este trabalho não tem término. Quando se mudar, troque a cidade do seu currículo e encerre suas aulas em outros lugares.',
  displacesNothing: 'Não afeta nenhuma das suas aulas.',
  displacesBooking: (studio, amount) => `Longe demais para dar aula em ${studio}: ${amount}`,
  bookingsStay: 'As aulas reservadas continuam valendo até você liberá-las.',
  displacesElsewhere: (name, amount) => `Você faltaria em ${name}: ${amount}`,
  addTrip: 'Adicionar esta viagem',
  tripAdded: 'Viagem adicionada',
  alerts: 'Alertas por país',
  alertsHint: 'Saiba das novas vagas fixas e de temporada de lá, a mais de 100 km da sua casa.',
  alertsNeedWilling:
    'Eles só chegam enquanto seu currículo publicado disser que você está disponível para mudança.',
  tapCountry: 'Toque em um país para adicioná-lo.',
  addCountry: 'Adicionar um país',
};

export const sharing: Catalogue['sharing'] = {
  shareJob: 'Compartilhar esta vaga',
  shareStudio: 'Compartilhar este estúdio',
  job: (title, studio, terms) => `${studio} está contratando: ${title} · ${terms}`,
  studio: (name, place) => `${name} (${place}) está no Pilates Jobs.`,
  app: 'Instrutores e estúdios de pilates se encontram no Pilates Jobs.',
  toTeachers: (studio) => `${studio} publica suas aulas e substituições no Pilates Jobs. Venha também.`,
  toStudios: 'Encontro minhas aulas no Pilates Jobs. Publique as suas lá e veja quem está livre.',
  inviteTeachers: 'Convide seus instrutores',
  inviteStudios: 'Convide seus estúdios',
  alerts: {
    jobs: 'Você recebe um alerta quando publicarem no seu raio uma vaga que caiba na sua agenda.',
    jobsOnceReady:
      'Publique seu currículo e defina seus horários para receber um alerta quando uma vaga couber.',
    jobsOff: 'Ligue os alertas de vagas em Perfil para saber quando uma couber.',
    teachers:
      'Os instrutores recebem um alerta quando você publica uma vaga que cabe, e você, quando eles se candidatam.',
    applicants: 'Você recebe um alerta quando alguém se candidatar.',
  },
  signInToOpen: 'Crie uma conta ou entre, e o link será aberto.',
  page: {
    open: 'Abrir no app',
    about:
      'Instrutores veem quais vagas cabem na sua semana. Estúdios veem quem está livre e preenchem suas aulas.',
    closed: 'Esta vaga não está aceitando candidaturas.',
    getIt: 'Ainda não tem o app? Baixe e abra este link de novo.',
    searchStore: 'Ainda não tem o app? Busque Pilates Jobs na loja do seu celular e abra este link de novo.',
  },
};
