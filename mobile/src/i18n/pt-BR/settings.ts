export default {
  profile: {
    title: 'Meu perfil',
    email: 'E-mail de entrada',
    saved: 'Perfil salvo',
  },
  userName: 'Seu nome',
  userNamePlaceholder: 'Como a equipe chama você',
  userNameRequired: 'Informe seu nome.',
  userNameHint: 'Aparece para a equipe no histórico das reservas.',
  roles: { owner: 'Responsável', manager: 'Gerente' },
} as const;
