export default {
  title: 'Ajuda e tutoriais',
  guidesSection: 'Passo a passo',
  guideTitle: 'Passo a passo',
  guideNotFound: 'Tutorial não encontrado',
  step: 'Passo {{number}}',
  tip: 'Dica',
  firstSteps: {
    progress: 'Primeiros passos · {{doneCount}} de {{stepCount}}',
    done: 'Feito',
    dismiss: 'Dispensar primeiros passos',
    facility: 'Crie seu espaço',
    court: 'Cadastre uma quadra',
    prices: 'Defina seus preços',
    booking: 'Faça a primeira reserva',
  },
  support: {
    section: 'Ainda com dúvida?',
    contact: 'Falar com o suporte',
    subject: 'Ajuda com o Quadrário (versão {{version}})',
    unavailable: 'Conecte-se à internet para ver o contato.',
    noMailApp: 'Não deu para abrir o e-mail. Escreva para {{email}}.',
  },
  guides: {
    booking: {
      title: 'Fazer uma reserva',
      summary: 'Horário, cliente e salvar.',
      steps: [
        'Na Agenda, escolha o dia e toque em um horário livre da quadra.',
        'Toque no cliente ou busque por nome ou telefone. Se for novo, basta informar nome e celular.',
        'Confira o esporte e a duração. O valor aparece embaixo.',
        'Toque em Salvar reserva. Ela aparece na hora para toda a equipe.',
      ],
      tip: 'Para remarcar, cancelar ou anotar um sinal, toque na reserva na Agenda.',
    },
    courts: {
      title: 'Cadastrar quadras',
      summary: 'Cada quadra vira uma coluna da agenda.',
      steps: [
        'Abra Mais e toque em Quadras.',
        'Adicione uma quadra, dê um nome curto e marque os esportes. Se faltar algum, toque em Outro.',
        'Com duas ou mais, toque em Ordenar para mudar a ordem na agenda.',
      ],
      tip: 'Quadra em reforma por muito tempo? Desative em vez de excluir, e reative quando ficar pronta.',
    },
    prices: {
      title: 'Definir preços',
      summary: 'Por dia, horário, quadra e esporte.',
      steps: [
        'Abra Mais, toque em Preços e adicione um preço.',
        'Escolha os dias, o horário e o valor por hora. Comece por um preço para todas as quadras.',
        'Crie exceções para uma quadra ou um esporte. Vale sempre o preço mais específico e, no empate, o mais novo.',
        'Se algum horário ficar sem preço, um aviso mostra qual é.',
      ],
      tip: 'Mudar um preço não altera as reservas que já foram feitas.',
    },
    tasks: {
      title: 'Confirmar e receber',
      summary: 'Feche o dia pelas Pendências.',
      steps: [
        'Em Pendências, a aba Confirmar mostra quem ainda não garantiu o horário.',
        'Depois do jogo, a aba Concluir pergunta se o cliente veio ou faltou.',
        'A aba Receber mostra quem ainda deve, já descontado o sinal.',
      ],
      tip: 'Com a chave Pix em Dados e horários, a mensagem de cobrança já sai pronta.',
    },
    series: {
      title: 'Mensalistas',
      summary: 'O mesmo horário, toda semana.',
      steps: [
        'Ao fazer uma reserva, toque em Repetir e escolha toda semana ou a cada 2 semanas.',
        'Confira as datas. As que já estiverem ocupadas são puladas.',
        'Ao editar ou cancelar um jogo, escolha entre só esta reserva ou esta e as próximas.',
        'Em Mais, Mensalistas, veja o total de cada um e receba o mês de uma vez.',
      ],
      tip: 'Sem data final, o horário fica garantido até você encerrar.',
    },
    closures: {
      title: 'Bloquear horários',
      summary: 'Manutenção, chuva e feriados.',
      steps: [
        'Para bloquear um horário livre, toque nele e segure. Repita para liberar.',
        'Para fechar um período inteiro, abra Mais, Chuva e feriados, e escolha as quadras.',
        'Confira as reservas que serão canceladas e avise cada cliente com a mensagem pronta.',
      ],
      tip: 'Cancelamentos feitos pelo espaço não contam contra o cliente.',
    },
    availability: {
      title: 'Responder “tem horário?”',
      summary: 'Envie os horários livres com preço.',
      steps: [
        'Abra Mais e toque em “Tem horário?”.',
        'Escolha o dia, o esporte e a duração.',
        'Compartilhe a lista pelo WhatsApp, ou toque em um horário para reservar.',
      ],
      tip: 'O botão de compartilhar, no alto da Agenda, é um atalho para essa lista.',
    },
    offline: {
      title: 'Usar sem internet',
      summary: 'A agenda continua no seu bolso.',
      steps: [
        'Sem conexão, uma faixa amarela mostra a hora da última atualização.',
        'Faça reservas normalmente. Elas ficam na fila, com um relógio.',
        'Quando a internet volta e o aplicativo está aberto, a fila é enviada sozinha.',
        'Se alguém ocupou o horário antes, a reserva é recusada e você escolhe outro.',
      ],
      tip: 'Não saia da conta com reservas na fila: elas só existem neste celular.',
    },
    reports: {
      title: 'Entender os relatórios',
      summary: 'Faturamento, ocupação e melhores horários.',
      steps: [
        'Em Relatórios, escolha o período e, se quiser, uma quadra.',
        'No mapa de ocupação, quanto mais escuro o verde, mais cheio o horário.',
        'Conclua os jogos em Pendências. Só jogos concluídos e faltas pagas entram no faturamento.',
      ],
      tip: 'Os horários mais vazios são bons candidatos a um preço promocional.',
    },
    staff: {
      title: 'Convidar a equipe',
      summary: 'A mesma agenda em vários celulares.',
      steps: [
        'Abra Mais, Equipe, e toque em Convidar gerente.',
        'A pessoa instala o Quadrário, entra com o e-mail convidado e aceita.',
        'Para tirar o acesso, toque no nome dela e em Remover da equipe.',
      ],
      tip: 'Gerentes não veem relatórios nem alteram preços.',
    },
    'customer-data': {
      title: 'Dados de um cliente',
      summary: 'Atenda a um pedido da LGPD.',
      steps: [
        'Em Clientes, abra o cadastro de quem fez o pedido.',
        'Se ele quer uma cópia, o responsável pelo espaço exporta os dados e envia a planilha.',
        'Se ele quer ser apagado, exclua o cliente. Nome, contatos e observações somem, e as reservas futuras são canceladas.',
      ],
      tip: 'As reservas passadas mantêm os valores e mostram “Cliente removido”.',
    },
  },
  questionsSection: 'Perguntas frequentes',
  questions: [
    {
      question: 'O código não chegou. E agora?',
      answer:
        'Olhe a caixa de spam e confira se o e-mail está certo. O código vale por 10 minutos; se pedir outro, use o mais recente.',
    },
    {
      question: 'Meus clientes precisam do aplicativo?',
      answer:
        'Não. Eles continuam falando com você por telefone ou WhatsApp, e você registra a reserva.',
    },
    {
      question: 'O que significam as cores da agenda?',
      answer:
        'Amarelo é reserva pendente, verde é confirmada, azul é concluída e vermelho é falta. Listras cinza são horários bloqueados.',
    },
    {
      question: 'Duas pessoas podem reservar o mesmo horário?',
      answer:
        'Não. Vale a reserva que chegar primeiro, e a outra pessoa é avisada para escolher outro horário.',
    },
    {
      question: 'Por que um cliente tem um sinal de alerta?',
      answer:
        'Ele teve duas ou mais faltas ou cancelamentos tardios nos últimos 90 dias. Vale confirmar o horário ou pedir um sinal.',
    },
    {
      question: 'O Quadrário cobra meus clientes?',
      answer:
        'Não. Você recebe como sempre, por Pix, dinheiro ou cartão, e anota o pagamento na reserva.',
    },
    {
      question: 'Meu espaço fecha depois da meia-noite. Como faço?',
      answer:
        'Em Dados e horários, escolha, por exemplo, das 16:00 às 02:00. Os jogos da madrugada ficam na agenda do dia em que o espaço abriu.',
    },
    {
      question: 'Troquei de celular. Perco meus dados?',
      answer:
        'Não. Instale o Quadrário e entre com o mesmo e-mail. Tudo o que já foi enviado volta.',
    },
  ],
} as const;
