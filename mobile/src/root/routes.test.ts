import { readdirSync } from 'node:fs';
import path from 'node:path';

import { buildMe } from '@test/builders';

import { getAccessStage } from './access';
import { ROUTE_GROUPS } from './routes';

it('guards every route file exactly once', () => {
  const routeNames = readdirSync(path.join(__dirname, '../../app'), { recursive: true })
    .map((file) => String(file).replaceAll(path.sep, '/'))
    .filter((file) => file.endsWith('.tsx') && !/^[_+(]/.test(file))
    .map((file) => file.replace(/\.tsx$/, ''));

  const guardedNames = ROUTE_GROUPS.flatMap(({ screens, modals = [] }) => [...screens, ...modals]);

  expect(guardedNames.sort()).toEqual(['(tabs)', ...routeNames].sort());
});

it.each([
  ['owner', buildMe()],
  ['manager', buildMe({ membership: { facilityId: 'facility-1', role: 'manager' } })],
  ['withoutFacility', buildMe({ membership: null })],
  ['invited', buildMe({ membership: null, invitations: [{ id: '1', facilityName: 'Arena' }] })],
  [
    'deletionPending',
    buildMe({
      membership: null,
      deletionRequest: { facilityName: 'Arena', purgeAt: '2027-01-20' },
    }),
  ],
  ['unavailable', null],
])('derives the %s stage from the account', (stage, me) => {
  expect(getAccessStage({ status: 'signedIn', me }, true)).toBe(stage);
});

it('keeps a member out of the member routes until the facility is loaded', () => {
  expect(getAccessStage({ status: 'signedIn', me: buildMe() }, false)).toBe('unavailable');
});
