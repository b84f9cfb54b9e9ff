export default {
  title: 'Privacidade e dados',
  summary: {
    title: 'Seus dados são seus',
    message:
      'Eles viajam criptografados e ficam criptografados neste celular. Não vendemos dados nem exibimos anúncios.',
  },
  dataSection: 'Seus dados',
  export: 'Exportar dados',
  exportHint: 'Planilha com reservas, clientes e preços',
  customerRequest: 'Pedido de um cliente',
  customerRequestHint: 'Como entregar ou apagar os dados dele',
  contact: 'Falar sobre meus dados',
  documentsSection: 'Documentos',
  effectiveDate: 'Em vigor desde {{date}}',
  documentNotFound: 'Documento não encontrado',
  unknownOperatorName: 'quem o publica na loja de aplicativos',
  unknownOperatorEmail: 'o e-mail de suporte indicado na loja de aplicativos',
  deletion: {
    title: 'Excluir conta',
    owner: {
      heading: 'Isso apaga sua conta e todo o espaço',
      consequences: [
        'Você e toda a equipe perdem o acesso na hora.',
        'Durante 7 dias, você pode entrar para cancelar a exclusão.',
        'Depois, quadras, reservas, pagamentos e clientes são apagados para sempre.',
      ],
      submit: 'Excluir conta e espaço',
    },
    user: {
      heading: 'Isso apaga só a sua conta',
      consequences: [
        'Seu nome e seu e-mail são apagados na hora, sem volta.',
        'Reservas que você registrou continuam com o espaço, e o histórico mostra “Usuário removido”.',
      ],
      submit: 'Excluir minha conta',
    },
    retention:
      'As cópias de segurança expiram em até 30 dias. Os registros de acesso ficam guardados por seis meses, como manda a lei.',
    exportFirst: 'Exportar meus dados antes',
    facilityName: 'Nome do espaço',
    facilityNameHint: 'Para confirmar, digite “{{name}}”.',
    facilityNameMismatch: 'O nome não confere. Digite “{{name}}”.',
    confirmTitle: 'Excluir sua conta?',
    confirmMessage: 'Isso não pode ser desfeito.',
    done: 'Sua conta foi excluída',
  },
  pending: {
    title: 'Exclusão agendada',
    heading: 'Este espaço será excluído',
    message:
      'Os dados de {{facilityName}} serão apagados em {{date}}. Até lá, você pode mudar de ideia e recuperar tudo.',
    cancel: 'Cancelar exclusão',
    cancelled: 'Exclusão cancelada. Seu espaço está de volta.',
  },
} as const;
