import { createPeriod, formatReportPeriod, getLatestEndDate, shiftPeriod } from './reportPeriod';

describe('report periods', () => {
  it('puts a Sunday at the end of its week', () => {
    expect(createPeriod('week', '2027-01-10')).toMatchObject({
      from: '2027-01-04',
      to: '2027-01-10',
    });
  });

  it('moves from February to the whole of March', () => {
    expect(shiftPeriod(createPeriod('month', '2027-02-10'), 1)).toMatchObject({
      from: '2027-03-01',
      to: '2027-03-31',
    });
  });

  it('moves a custom period by its own number of days', () => {
    expect(shiftPeriod({ type: 'custom', from: '2027-01-11', to: '2027-01-20' }, -1)).toMatchObject(
      { from: '2027-01-01', to: '2027-01-10' },
    );
  });

  it('moves a custom period of whole months by months', () => {
    expect(shiftPeriod({ type: 'custom', from: '2027-01-01', to: '2027-03-31' }, 1)).toMatchObject({
      from: '2027-04-01',
      to: '2027-06-30',
    });
  });

  it('limits a period to three years', () => {
    expect(getLatestEndDate('2027-01-01')).toBe('2029-12-31');
  });

  it('shows both years of a week that spans them', () => {
    expect(formatReportPeriod(createPeriod('week', '2027-01-01'))).toBe('28/12/2026 – 03/01/2027');
  });
});
