import type { Customer, FacilityConfig } from '@/api/types';
import { getCustomerName } from '@/features/customers/customerName';
import { t } from '@/i18n';
import { formatPhone } from '@/utils/phone';
import { getSportLabel } from '@/utils/sports';

import { toDateTimeCell, toTextCell, type Cell } from './cells';

export interface ExportedConfig extends Pick<FacilityConfig, 'facility' | 'courts'> {
  members: readonly { userId: string | null; name: string }[];
}

/** Builds the cells that depend on the facility: local times, and names for ids. */
export interface FacilityCells {
  toLocalTime: (instant: string | null) => Cell;
  toCourtName: (courtId: string) => Cell;
  toCustomerName: (customerId: string) => Cell;
  toCustomerPhone: (customerId: string) => Cell;
  toMemberName: (userId: string | null) => Cell;
}

export function createFacilityCells(
  { facility, courts, members }: ExportedConfig,
  customers: readonly Customer[],
): FacilityCells {
  const courtNames = new Map(courts.map((court) => [court.id, court.name]));
  const memberNames = new Map(members.map((member) => [member.userId, member.name]));
  const customersById = new Map(customers.map((customer) => [customer.id, customer]));
  return {
    toLocalTime: (instant) => toDateTimeCell(instant, facility.timezone),
    toCourtName: (courtId) => toTextCell(courtNames.get(courtId)),
    toCustomerName: (customerId) => toTextCell(getCustomerName(customersById.get(customerId))),
    toCustomerPhone: (customerId) => {
      const customer = customersById.get(customerId);
      return toTextCell(customer && formatPhone(customer.phone));
    },
    toMemberName: (userId) =>
      toTextCell(userId && (memberNames.get(userId) ?? t('bookings:history.removedUser'))),
  };
}

export function toSportsCell(sports: readonly string[]): Cell {
  return toTextCell(sports.map(getSportLabel).join(', '));
}
