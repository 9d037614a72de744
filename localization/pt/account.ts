import type { Catalogue } from '../catalogue';
import { counted, listed } from '../counted';

const roleQuestion = (title: string) => ({
  title,
  body: 'Depois, só o suporte poderá mudar isso.',
  confirm: 'Continuar',
});

export const account: Catalogue['account'] = {
  appName: 'Pilates Jobs',
  welcome: 'Trabalho com pilates que cabe na sua semana',
  promises: {
    week: { title: 'Para instrutores', detail: 'Veja quais vagas se encaixam nas aulas que você já dá.' },
    cover: {
      title: 'Para estúdios',
      detail: 'Publique suas aulas, veja quem está livre e preencha os horários.',
    },
    booking: {
      title: 'Nunca duas aulas ao mesmo tempo',
      detail: 'Cada contratação é conferida com a semana inteira.',
    },
  },
  signIn: 'Entrar',
  signUp: 'Criar conta',
  signOut: 'Sair',
  email: 'E-mail',
  password: 'Senha',
  showPassword: 'Mostrar senha',
  hidePassword: 'Ocultar senha',
  passwordHint: (min) => `Pelo menos ${min} caracteres.`,
  forgotPassword: 'Esqueceu a senha?',
  resetPassword: 'Redefinir senha',
  sendResetLink: 'Enviar link',
  resetSent: (email) => `Se ${email} tiver uma conta, o link para redefinir a senha está a caminho.`,
  acceptTerms: 'Aceito os termos e a política de privacidade',
  termsHint: 'Abusos, spam e anúncios falsos não são permitidos.',
  links: { terms: 'Termos', privacy: 'Privacidade', support: 'Suporte' },
  chooseRole: 'Quem é você?',
  roles: {
    instructor: {
      title: 'Instrutor(a)',
      detail: 'Encontre vagas e complete sua agenda.',
      question: roleQuestion('Continuar como instrutor(a)?'),
    },
    studio: {
      title: 'Estúdio',
      detail: 'Publique vagas e contrate instrutores.',
      question: roleQuestion('Continuar como estúdio?'),
    },
  },
  unsent: {
    messages: (count) => counted(count, 'mensagem não enviada', 'mensagens não enviadas'),
    drafts: (count) => counted(count, 'rascunho'),
    availability: 'alterações na sua disponibilidade',
    question: (losses) => ({
      title: 'Sair e perder o que não foi enviado?',
      body: `Só este celular tem ${listed(losses, 'e')}. Ao sair, tudo isso é apagado.`,
      confirm: 'Sair mesmo assim',
    }),
  },
  delete: 'Excluir conta',
  deleteForGood: 'Excluir minha conta',
  deleteWarning:
    'Isso apaga seu perfil, sua imagem, seu e-mail, sua disponibilidade, seus horários ocupados e suas candidaturas. Suas vagas são encerradas e suas aulas futuras, liberadas. As mensagens que você enviou ficam com os destinatários, como de “Usuário excluído”. Não é possível desfazer.',
};

export const profile: Catalogue['profile'] = {
  editResume: 'Editar currículo',
  viewResume: 'Ver currículo',
  editStudio: 'Editar perfil do estúdio',
  language: 'Idioma',
  phoneLanguage: 'O do meu celular',
  languageName: 'Português',
};

export const safety: Catalogue['safety'] = {
  menu: 'Denunciar ou bloquear',
  report: { user: 'Denunciar este usuário', job: 'Denunciar esta vaga', message: 'Denunciar esta mensagem' },
  reason: 'Qual é o problema?',
  reasonHint: 'Só nossa equipe de suporte vê isto.',
  sendReport: 'Enviar denúncia',
  reported: 'Denúncia enviada. Agradecemos.',
  block: (name) => `Bloquear ${name}`,
  blockQuestion: (name) => ({
    title: `Bloquear ${name}?`,
    body: 'Vocês não poderão mais se ver nem trocar mensagens. As aulas futuras reservadas entre vocês são liberadas.',
    confirm: 'Bloquear',
  }),
  blocked: (name) => `Você bloqueou ${name}`,
  blockedUsers: 'Usuários bloqueados',
  unblock: 'Desbloquear',
  noBlocks: {
    title: 'Você não bloqueou ninguém',
    body: 'Para bloquear alguém, abra o menu no perfil da pessoa ou na conversa.',
  },
};
