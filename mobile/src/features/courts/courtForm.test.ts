import * as v from 'valibot';

import { buildCourt } from '@test/builders';

import { createCourtSchema } from './courtForm';

function parseCourt(values: object) {
  const schema = createCourtSchema([buildCourt({ name: 'Área 1', sports: ['Peteca'] })]);
  return v.safeParse(schema, {
    name: 'Society',
    sports: [],
    otherSport: '',
    active: true,
    ...values,
  });
}

describe('court form', () => {
  it('requires a sport', () => {
    expect(parseCourt({}).issues).toMatchObject([{ message: 'Escolha pelo menos um esporte.' }]);
  });

  it('saves a sport that was typed but not added', () => {
    expect(parseCourt({ otherSport: ' Queimada ' }).output).toMatchObject({ sports: ['Queimada'] });
  });

  it.each([
    ['futevolei', 'footvolley'],
    ['PETECA', 'Peteca'],
  ])('stores the typed sport %j as the existing %j', (otherSport, expected) => {
    expect(parseCourt({ otherSport }).output).toMatchObject({ sports: [expected] });
  });

  it("refuses another court's name, whatever its case and accents", () => {
    expect(parseCourt({ name: 'area 1', sports: ['padel'] }).issues).toMatchObject([
      { message: 'Já existe uma quadra com esse nome.' },
    ]);
  });
});
