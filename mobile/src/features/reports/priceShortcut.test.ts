import { getPriceRuleParams } from './priceShortcut';

describe('getPriceRuleParams', () => {
  it('keeps the court filter', () => {
    expect(getPriceRuleParams({ weekday: 2, hour: 23 }, 'court-1')).toEqual({
      weekdays: '2',
      start: '23:00',
      end: '00:00',
      courtIds: 'court-1',
    });
  });

  it("prices an hour after Saturday's midnight on Sunday", () => {
    expect(getPriceRuleParams({ weekday: 6, hour: 25 }, null)).toEqual({
      weekdays: '0',
      start: '01:00',
      end: '02:00',
    });
  });
});
