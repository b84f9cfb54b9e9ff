import {
  copyDayHours,
  findWeeklyHoursError,
  formatDayHours,
  toOpeningHours,
  toWeeklyHours,
} from './weeklyHours';

function buildWeek(...days: [weekday: number, open: string, close: string][]) {
  return toWeeklyHours(days.map(([weekday, open, close]) => ({ weekday, open, close })));
}

describe('findWeeklyHoursError', () => {
  it('accepts closing exactly when the next day opens', () => {
    expect(
      findWeeklyHoursError(buildWeek([5, '16:00', '02:00'], [6, '02:00', '22:00'])),
    ).toBeNull();
  });

  it('accepts consecutive 24-hour days', () => {
    expect(
      findWeeklyHoursError(buildWeek([1, '00:00', '00:00'], [2, '00:00', '00:00'])),
    ).toBeNull();
  });

  it('names the day that runs into the next, from Saturday to Sunday too', () => {
    expect(findWeeklyHoursError(buildWeek([6, '16:00', '02:00'], [0, '01:00', '12:00']))).toBe(
      'Sábado fecha às 02:00, mas o dia seguinte já abre às 01:00. Ajuste um dos dois.',
    );
  });

  it('ignores the times of a closed day', () => {
    expect(findWeeklyHoursError(buildWeek([5, '16:00', '09:00']))).toBeNull();
  });

  it('requires an open day', () => {
    expect(findWeeklyHoursError(buildWeek())).toBe('Deixe pelo menos um dia aberto.');
  });
});

describe('copyDayHours', () => {
  it('changes only the chosen weekdays', () => {
    const monday = { weekday: 1, open: '16:00', close: '02:00', isOpen: true };

    const days = copyDayHours(buildWeek([0, '08:00', '12:00']), monday, [2]);

    expect(toOpeningHours(days)).toEqual([
      { weekday: 2, open: '16:00', close: '02:00' },
      { weekday: 0, open: '08:00', close: '12:00' },
    ]);
  });
});

describe('formatDayHours', () => {
  it('names a 24-hour day and a closed day', () => {
    const labels = buildWeek([1, '00:00', '00:00'], [2, '08:00', '00:00']).map(formatDayHours);

    expect(labels.slice(0, 3)).toEqual(['24 horas', '08:00–00:00', 'Fechado']);
  });
});
