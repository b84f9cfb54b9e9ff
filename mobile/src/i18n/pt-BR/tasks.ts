export default {
  title: 'Pendências',
  typeLabel: 'Tipo de pendência',
  types: { confirm: 'Confirmar', complete: 'Concluir', collect: 'Receber' },
  typeWithCount: '{{label}} · {{total}}',
  partialBalance: 'de {{price}}',
  paid: 'Paga',
  actions: {
    confirm: 'Confirmar',
    cancel: 'Cancelar',
    message: 'Mensagem',
    markNoShow: 'Faltou',
    remind: 'Cobrar',
    collectPart: 'Parcial',
    collect: 'Receber',
  },
  completeAll: {
    action: 'Concluir todas',
    confirm: 'Sim, concluir',
    title_one: 'Concluir {{count}} reserva?',
    title_other: 'Concluir {{count}} reservas?',
    message: 'Marque as faltas antes. O que não foi pago vai para a aba Receber.',
    done_one: '{{count}} reserva concluída',
    done_other: '{{count}} reservas concluídas',
  },
  empty: {
    confirm: {
      title: 'Tudo confirmado',
      message: 'As reservas que ainda esperam confirmação aparecem aqui.',
    },
    complete: {
      title: 'Nenhum jogo para concluir',
      message: 'Quando um horário termina, você marca aqui se teve jogo ou falta.',
    },
    collect: {
      title: 'Ninguém devendo',
      message: 'Os jogos concluídos que ainda não foram pagos aparecem aqui.',
    },
    action: 'Ver agenda',
  },
} as const;
