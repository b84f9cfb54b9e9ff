import { getSportLabel, listCourtSports, resolveSport } from './sports';

describe('getSportLabel', () => {
  it('translates a built-in sport', () => {
    expect(getSportLabel('footvolley')).toBe('Futevôlei');
  });

  it('returns a custom sport as typed', () => {
    expect(getSportLabel('Peteca: dupla')).toBe('Peteca: dupla');
  });
});

describe('resolveSport', () => {
  it('maps the label of a built-in sport to its id', () => {
    expect(resolveSport(' FUTEVOLEI ')).toBe('footvolley');
  });

  it('reuses the spelling of a known custom sport', () => {
    expect(resolveSport('peteca', ['Peteca'])).toBe('Peteca');
  });

  it('collapses whitespace in a new sport', () => {
    expect(resolveSport(' Tênis  de mesa ')).toBe('Tênis de mesa');
  });
});

describe('listCourtSports', () => {
  it('lists a sport shared by two courts once', () => {
    const courts = [{ sports: ['padel', 'tennis'] }, { sports: ['tennis'] }];

    expect(listCourtSports(courts)).toEqual(['padel', 'tennis']);
  });
});
