export default {
  offline: 'Sem conexão.',
  unreachable: 'Servidor sem resposta.',
  updatedToday: 'Atualizado às {{time}}',
  updatedEarlier: 'Atualizado em {{date}} às {{time}}',
  queuedCount_one: '{{count}} reserva na fila',
  queuedCount_other: '{{count}} reservas na fila',
  unavailable: {
    screenTitle: 'Quadrário',
    title: 'Não foi possível abrir seu espaço',
    message: 'Seus dados estão seguros. Tente de novo em instantes.',
    offlineMessage: 'O primeiro acesso neste celular precisa de internet.',
  },
} as const;
