import type {
  Block,
  Booking,
  CreateBookingRequest,
  Customer,
  FacilityConfig,
  Me,
  Notification,
  Schedule,
  SyncResponse,
} from '@/api/types';
import { getBusinessDate } from '@/utils/openingHours';
import { toEpochMs, toLocalDate } from '@/utils/time';

import { buildBooking, buildCustomer } from './builders';
import { createProblem, type FakeServer } from './fakeServer';

interface RowTypes {
  customer: Customer;
  booking: Booking;
  block: Block;
  notification: Notification;
}

type RowType = keyof RowTypes;

export function createTokenPair(userId: string, serialNumber = 0) {
  const claims = Buffer.from(JSON.stringify({ sub: userId })).toString('base64url');
  return { accessToken: `e30.${claims}.${serialNumber}`, refreshToken: `refresh-${serialNumber}` };
}

/** The server's sign-in, sync and booking creation, over rows in memory. */
export class FakeBackend {
  revision = 1;
  /** Changing it invalidates every cursor, as a database restore does. */
  epoch = 1;
  private configRevision = 1;
  private tokenCount = 0;
  private readonly entries = new Map<
    string,
    { type: RowType; id: string; revision: number; row: RowTypes[RowType] | null }
  >();

  constructor(
    server: FakeServer,
    public me: Me,
    private config: FacilityConfig,
  ) {
    const issueTokens = () => createTokenPair(this.me.user.id, ++this.tokenCount);
    server.on('POST /auth/request-code', () => undefined);
    server.on('POST /auth/verify', issueTokens);
    server.on('POST /auth/refresh', issueTokens);
    server.on('POST /auth/sign-out', () => undefined);
    server.on('GET /me', () => this.me);
    server.on('GET /events', () => ({ revision: this.revision }));
    server.on('GET /sync', ({ query }) => this.getSync(query.since));
    server.on('GET /schedule', ({ query }) => this.getSchedule(query.from!, query.to!));
    server.on('POST /customers', ({ body }) => this.createCustomer(body));
    server.on('POST /bookings', ({ body }) => this.createBooking(body));
  }

  setConfig(config: FacilityConfig) {
    this.config = config;
    this.configRevision = ++this.revision;
  }

  putRow<Type extends RowType>(type: Type, row: RowTypes[Type]) {
    this.entries.set(row.id, { type, id: row.id, revision: ++this.revision, row });
    return row;
  }

  deleteRow(type: RowType, id: string) {
    this.entries.set(id, { type, id, revision: ++this.revision, row: null });
  }

  listRows<Type extends RowType>(type: Type, sinceRevision = 0) {
    return [...this.entries.values()]
      .filter((entry) => entry.type === type && entry.row && entry.revision > sinceRevision)
      .map((entry) => entry.row as RowTypes[Type]);
  }

  createCustomer(request: Pick<Customer, 'id'>) {
    return this.findStored(request.id) ?? this.putRow('customer', buildCustomer(request));
  }

  createBooking({ id, courtId, customerId, sport, startsAt, endsAt }: CreateBookingRequest) {
    const stored = this.findStored(id);
    if (stored) return stored;
    const hasConflict = this.listRows('booking').some(
      (other) =>
        other.courtId === courtId &&
        other.status !== 'cancelled' &&
        toEpochMs(other.startsAt) < toEpochMs(endsAt) &&
        toEpochMs(startsAt) < toEpochMs(other.endsAt),
    );
    if (hasConflict) throw createProblem(409, 'slot_conflict');
    const businessDate = getBusinessDate(this.config.facility, startsAt);
    const fields = { id, courtId, customerId, sport, startsAt, endsAt, businessDate };
    return this.putRow('booking', buildBooking(fields));
  }

  getSchedule(from: string, to: string): Schedule {
    const { timezone } = this.config.facility;
    return {
      revision: this.revision,
      bookings: this.listRows('booking').filter(
        ({ businessDate }) => from <= businessDate && businessDate <= to,
      ),
      blocks: this.listRows('block').filter(
        ({ startsAt, endsAt }) =>
          toLocalDate(startsAt, timezone) <= to && from <= toLocalDate(endsAt, timezone),
      ),
    };
  }

  getSync(cursor?: string): SyncResponse {
    if (!this.me.membership) throw createProblem(403, 'membership_required');
    const [epoch, revision = 0] = (cursor ?? '').split('.').map(Number);
    const isSnapshot = epoch !== this.epoch;
    const since = isSnapshot ? 0 : revision;
    const deletions = [...this.entries.values()]
      .filter((entry) => !entry.row && entry.revision > since)
      .map(({ type, id }) => ({ type, id }));
    return {
      cursor: `${this.epoch}.${this.revision}`,
      revision: this.revision,
      isSnapshot,
      facilityConfig: this.configRevision > since ? this.config : null,
      customers: this.listRows('customer', since),
      notifications: this.listRows('notification', since),
      bookings: isSnapshot ? [] : this.listRows('booking', since),
      blocks: isSnapshot ? [] : this.listRows('block', since),
      deletions: deletions.filter(({ type }) => !isSnapshot || type === 'customer'),
    };
  }

  private findStored(id: string) {
    const entry = this.entries.get(id);
    if (entry && !entry.row) throw createProblem(404, 'not_found');
    return entry?.row;
  }
}
