import type { components } from '../../mobile/src/api/schema';
import type { ApiUser } from '../support/apiUser';
import { TODAY, TOMORROW, toInstant } from '../support/time';

type Schemas = components['schemas'];
type Values = (string | number)[];

/** The other requests keep the generated value. */
const KNOWN_VALUE_PROBABILITY = 0.9;

/** The dictionary of each request field, in any route that has the field. */
const FIELD_DICTIONARIES = {
  'body.courtId': 'courts',
  'body.courtIds[*]': 'courts',
  'body.customerId': 'customers',
  'body.bookingIds[*]': 'bookings',
  'body.fromBookingId': 'bookings',
  'body.sport': 'sports',
  'body.phone': 'phones',
  'body.startsAt': 'starts',
  'body.endsAt': 'ends',
  'body.version': 'versions',
  'body.month': 'months',
  'query.month': 'months',
  'query.from': 'dates',
  'query.to': 'dates',
};

/** The routes under each of these paths take their `{id}` from the dictionary of that name. */
const COLLECTIONS = [
  'blocks',
  'booking-series',
  'bookings',
  'court-closures',
  'courts',
  'customers',
  'notifications',
  'payments',
  'price-rules',
];

function listIds(resources: { id: string }[]): string[] {
  return resources.map((resource) => resource.id);
}

async function loadDictionaries(owner: ApiUser): Promise<Record<string, Values>> {
  const [data, snapshot, closures] = await Promise.all([
    owner.send<Schemas['FacilityExport']>('GET', '/export'),
    owner.send<Schemas['SyncResponse']>('GET', '/sync'),
    owner.send<Schemas['CourtClosure'][]>('GET', '/court-closures'),
  ]);
  return {
    blocks: listIds(data.blocks),
    'booking-series': listIds(data.series),
    bookings: listIds(data.bookings.filter((booking) => booking.businessDate >= TODAY)),
    'court-closures': listIds(closures),
    courts: listIds(data.courts),
    customers: listIds(data.customers),
    notifications: listIds(snapshot.notifications),
    payments: listIds(data.payments.map((item) => item.payment)),
    'price-rules': listIds(data.priceRules),
    sports: data.courts.flatMap((court) => court.sports),
    phones: data.customers.map((customer) => customer.phone),
    starts: ['10:00', '11:00'].map((time) => toInstant(time, TOMORROW)),
    ends: ['12:00', '13:00'].map((time) => toInstant(time, TOMORROW)),
    versions: [1, 2],
    months: [TODAY.slice(0, 'YYYY-MM'.length)],
    dates: [TODAY, TOMORROW],
  };
}

function formatBinding(parameter: string, dictionary: string): string {
  return `"${parameter}" = { dictionary = "${dictionary}", probability = ${KNOWN_VALUE_PROBABILITY} }`;
}

/**
 * Returns a schemathesis.toml that mixes the ids and slots of the owner's facility into the
 * generated requests. With random ones alone, nearly every write stops at 404 or 422.
 */
export async function buildSchemathesisConfig(owner: ApiUser): Promise<string> {
  const dictionaries = await loadDictionaries(owner);
  return [
    ...Object.entries(dictionaries).flatMap(([name, values]) => [
      `[dictionaries.${name}]`,
      `values = ${JSON.stringify(values)}`,
    ]),
    '[parameters]',
    ...Object.entries(FIELD_DICTIONARIES).map(([field, name]) => formatBinding(field, name)),
    ...COLLECTIONS.flatMap((collection) => [
      '[[operations]]',
      `include-path-regex = "^/${collection}/"`,
      `parameters = { ${formatBinding('path.id', collection)} }`,
    ]),
  ].join('\n');
}
