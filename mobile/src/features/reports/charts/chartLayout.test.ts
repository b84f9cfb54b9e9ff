import { getIndexAt, layOutAxisLabels } from './chartLayout';

describe('layOutAxisLabels', () => {
  it('labels every day of a week on a small phone', () => {
    const labels = ['seg', 'ter', 'qua', 'qui', 'sex', 'sáb', 'dom'];

    expect(layOutAxisLabels(labels, 0, 256).map(({ text }) => text)).toEqual(labels);
  });

  it('starts at the first label that fits inside the chart', () => {
    const labels = Array.from({ length: 24 }, (_, index) => `${10 + index}/08`);

    expect(layOutAxisLabels(labels, 0, 240).map(({ text }) => text)).toEqual([
      '12/08',
      '17/08',
      '22/08',
      '27/08',
    ]);
  });
});

describe('getIndexAt', () => {
  it('returns the nearest column for a drag past either edge', () => {
    expect([-20, 50, 300].map((offset) => getIndexAt(offset, 280, 7))).toEqual([0, 1, 6]);
  });
});
