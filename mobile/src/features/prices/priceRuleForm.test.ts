import { buildCourt, buildFacility, buildFacilityConfig } from '@test/builders';

import { createPriceRuleValues, describeOvernightHours, toPriceRuleParams } from './priceRuleForm';

const config = buildFacilityConfig({ courts: [buildCourt(), buildCourt({ id: 'court-2' })] });

describe('createPriceRuleValues', () => {
  it('prefills a rule that covers exactly a gap', () => {
    const gap = {
      courtIds: ['court-2'],
      sport: 'beach_tennis',
      weekdays: [6, 0],
      start: '08:00',
      end: '12:30',
    };

    expect(createPriceRuleValues(toPriceRuleParams(gap), config)).toMatchObject(gap);
  });

  it('makes one rule for all courts when a gap is on each of them', () => {
    expect(createPriceRuleValues({ courtIds: 'court-1,court-2' }, config).courtIds).toEqual([]);
  });

  it('spans the opening hours of the whole week by default', () => {
    const openingHours = [
      { weekday: 5, open: '16:00', close: '02:00' },
      { weekday: 6, open: '08:00', close: '22:00' },
    ];
    const facility = buildFacility({ openingHours });

    expect(createPriceRuleValues({}, { ...config, facility })).toMatchObject({
      start: '08:00',
      end: '02:00',
    });
  });

  it('ignores invalid route parameters', () => {
    const params = { courtIds: 'x', sport: 'x', weekdays: '9', start: '25:00', end: '10:15' };

    expect(createPriceRuleValues(params, config)).toEqual(createPriceRuleValues({}, config));
  });
});

describe('describeOvernightHours', () => {
  it.each([
    ['22:00', '02:00', 'Termina às 02:00 do dia seguinte.'],
    ['08:00', '08:00', 'Vale por 24 horas.'],
    ['08:00', '00:00', undefined],
  ])('describes %s to %s', (start, end, expected) => {
    expect(describeOvernightHours(start, end)).toBe(expected);
  });
});
