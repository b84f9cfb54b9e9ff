import type { components } from '../../mobile/src/api/schema';
import type { ApiUser } from './apiUser';
import { TOMORROW, toInstant } from './time';

type Schemas = components['schemas'];

export interface SmallArena {
  court: Schemas['Court'];
  customer: Schemas['Customer'];
}

/** One court at R$ 100,00 an hour, and the customer Ana Lima. */
export async function createSmallArena(owner: ApiUser): Promise<SmallArena> {
  await owner.createFacility();
  const court = await owner.createCourt();
  await owner.createPriceRule();
  return { court, customer: await owner.createCustomer() };
}

/** Thursdays from 19:00 to 20:00, starting tomorrow. January has three of them left. */
export function createThursdaySeries(
  owner: ApiUser,
  { court, customer }: SmallArena,
): Promise<Schemas['BookingSeries']> {
  return owner.create('/booking-series', {
    courtId: court.id,
    customerId: customer.id,
    sport: court.sports[0],
    startsAt: toInstant('19:00', TOMORROW),
    endsAt: toInstant('20:00', TOMORROW),
  });
}
