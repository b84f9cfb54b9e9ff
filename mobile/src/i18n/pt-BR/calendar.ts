export default {
  time: {
    yesterday: 'Ontem',
    tomorrow: 'Amanhã',
    dateAtTime: '{{date}} às {{time}}',
  },
} as const;
