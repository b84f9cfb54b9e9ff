import { pickChangedFields } from './changedFields';

describe('pickChangedFields', () => {
  it('keeps only the fields whose content differs', () => {
    const original = { name: 'Areia 1', sports: ['padel'], active: true };

    const changes = pickChangedFields(original, {
      name: 'Areia 1',
      sports: ['padel'],
      active: false,
    });

    expect(changes).toEqual({ active: false });
  });
});
