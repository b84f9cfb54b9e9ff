import { hasCustomerWarning } from './warningRule';

const TODAY = '2027-01-13';

describe('hasCustomerWarning', () => {
  it('warns when the older of two incidents is exactly 90 days old', () => {
    expect(hasCustomerWarning({ recentIncidentDates: [TODAY, '2026-10-15'] }, TODAY)).toBe(true);
  });

  it('stops warning when the older incident is 91 days old', () => {
    expect(hasCustomerWarning({ recentIncidentDates: [TODAY, '2026-10-14'] }, TODAY)).toBe(false);
  });

  it('does not warn after one incident', () => {
    expect(hasCustomerWarning({ recentIncidentDates: [TODAY] }, TODAY)).toBe(false);
  });

  it('counts the late cancellation of a game that was to be tomorrow', () => {
    expect(hasCustomerWarning({ recentIncidentDates: ['2027-01-14', TODAY] }, TODAY)).toBe(true);
  });
});
