import { countDaysBetween, type LocalDate } from '@/utils/time';

const WARNING_WINDOW_DAYS = 90;
const WARNING_INCIDENT_COUNT = 2;

export interface CustomerIncidents {
  /** Dates of the customer's latest late cancellations and no-shows. */
  recentIncidentDates?: readonly LocalDate[];
}

/** Computed from dates on the phone, so that the warning also expires while offline. */
export function hasCustomerWarning(
  { recentIncidentDates = [] }: CustomerIncidents,
  today: LocalDate,
): boolean {
  const incidentsInWindow = recentIncidentDates.filter(
    (date) => countDaysBetween(date, today) <= WARNING_WINDOW_DAYS,
  );
  return incidentsInWindow.length >= WARNING_INCIDENT_COUNT;
}
