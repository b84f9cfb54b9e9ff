import { randomUUID } from 'node:crypto';

import type { components } from '../../mobile/src/api/schema';
import type { DevServer } from './devServer';
import { TODAY, toInstant } from './time';

type Schemas = components['schemas'];
type Fields = Record<string, unknown>;

export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export function buildOpeningHours(open: string, close: string): Schemas['OpeningHours'][] {
  return ALL_WEEKDAYS.map((weekday) => ({ weekday, open, close }));
}

export interface BookingFields extends Fields {
  court: Schemas['Court'];
  customer: Schemas['Customer'];
  /** São Paulo wall-clock times, HH:mm. */
  start: string;
  end: string;
  date?: string;
}

/** A user who arranges test data through the public API. */
export class ApiUser {
  accessToken = '';

  constructor(
    private readonly server: DevServer,
    readonly email: string,
  ) {}

  /** Gets a new access token. Call it again after moving the clock past the token's expiry. */
  async signIn(): Promise<this> {
    await this.server.send('POST', '/auth/request-code', { email: this.email });
    const code = await this.server.getSignInCode(this.email);
    const tokens = await this.send<Schemas['TokenPair']>('POST', '/auth/verify', {
      email: this.email,
      code,
    });
    this.accessToken = tokens.accessToken;
    return this;
  }

  async send<Result = unknown>(method: string, route: string, body?: unknown): Promise<Result> {
    const text = await (await this.server.send(method, route, body, this.accessToken)).text();
    return text ? JSON.parse(text) : (undefined as Result);
  }

  create<Result = unknown>(route: string, fields: Fields): Promise<Result> {
    return this.send<Result>('POST', route, { id: randomUUID(), ...fields });
  }

  createFacility(fields: Fields = {}): Promise<Schemas['Facility']> {
    return this.create('/facility', {
      name: 'Arena Teste',
      city: 'Santos',
      openingHours: buildOpeningHours('08:00', '22:00'),
      slotMinutes: 60,
      ...fields,
    });
  }

  createCourt(fields: Fields = {}): Promise<Schemas['Court']> {
    return this.create('/courts', { name: 'Quadra 1', sports: ['beach_tennis'], ...fields });
  }

  createPriceRule(fields: Fields = {}): Promise<Schemas['PriceRule']> {
    return this.create('/price-rules', {
      weekdays: ALL_WEEKDAYS,
      start: '00:00',
      end: '00:00',
      pricePerHourCents: 10_000,
      ...fields,
    });
  }

  createCustomer(fields: Fields = {}): Promise<Schemas['Customer']> {
    return this.create('/customers', { name: 'Ana Lima', phone: '(11) 90000-0113', ...fields });
  }

  createBooking({
    court,
    customer,
    start,
    end,
    date = TODAY,
    ...fields
  }: BookingFields): Promise<Schemas['Booking']> {
    return this.create('/bookings', {
      courtId: court.id,
      customerId: customer.id,
      sport: court.sports[0],
      startsAt: toInstant(start, date),
      endsAt: toInstant(end, date),
      status: 'confirmed',
      ...fields,
    });
  }

  updateBooking(
    booking: Pick<Schemas['Booking'], 'id' | 'version'>,
    fields: Fields,
  ): Promise<Schemas['BookingDetail']> {
    return this.send('PATCH', `/bookings/${booking.id}`, {
      requestId: randomUUID(),
      version: booking.version,
      ...fields,
    });
  }

  getSchedule(from: string = TODAY, to: string = from): Promise<Schemas['Schedule']> {
    return this.send('GET', `/schedule?from=${from}&to=${to}`);
  }

  /** Invites `email` and accepts the invitation as that user. */
  async addManager(email = 'marcos@example.com'): Promise<ApiUser> {
    const invitation = await this.create<{ id: string }>('/staff/invites', { email });
    const manager = await new ApiUser(this.server, email).signIn();
    await manager.send('PATCH', '/me', { name: 'Marcos' });
    await manager.send('POST', `/invitations/${invitation.id}/accept`);
    return manager;
  }
}
