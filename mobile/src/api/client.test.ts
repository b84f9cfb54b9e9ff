import { startApp } from '@test/app';
import { createProblem } from '@test/fakeServer';

import { requireHttpsUrl } from './apiUrl';
import { applyFieldErrors, getErrorMessage } from './errorMessages';
import { ApiError } from './errors';
import type { Problem } from './types';

async function startWithExpiredAccessToken() {
  const app = await startApp();
  const expiredToken = app.server.getRequests('GET /me')[0]?.accessToken;
  app.server.on('GET /staff', ({ accessToken }) => {
    if (accessToken === expiredToken) throw createProblem(401, 'unauthenticated');
    return [];
  });
  return app;
}

describe('requests', () => {
  it('share one refresh between concurrent 401s', async () => {
    const { runtime, server } = await startWithExpiredAccessToken();

    const responses = await Promise.all([1, 2, 3].map(() => runtime.api.get('/staff')));

    expect(responses).toEqual([[], [], []]);
    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('store the rotated refresh token', async () => {
    const { runtime, services } = await startWithExpiredAccessToken();

    await runtime.api.get('/staff');

    expect(services.disk.secrets.get('quadrario.refreshToken')).toBe('refresh-2');
  });

  it('are repeated only once after a 401', async () => {
    const handlers = { 'GET /staff': () => Promise.reject(createProblem(401, 'unauthenticated')) };
    const { runtime, server } = await startApp({ handlers });

    await expect(runtime.api.get('/staff')).rejects.toMatchObject({ code: 'unauthenticated' });

    expect(server.getRequests('GET /staff')).toHaveLength(2);
  });

  it('escape path parameters', async () => {
    const { runtime, server } = await startApp({ handlers: { 'DELETE /staff/{id}': () => {} } });

    await runtime.api.delete('/staff/{id}', { path: { id: '../me?x' } });

    expect(server.getRequests('DELETE /staff/{id}')[0]?.path.id).toBe('..%2Fme%3Fx');
  });

  it("treat a captive portal's page as an unreachable server", async () => {
    const { runtime } = await startApp({ handlers: { 'GET /staff': () => '<html></html>' } });

    await expect(runtime.api.get('/staff')).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('report a server fault by its path template', async () => {
    const problem = createProblem(500, 'internal_error');
    const handlers = { 'DELETE /staff/{id}': () => Promise.reject(problem) };
    const { runtime, services } = await startApp({ handlers });

    await runtime.api.delete('/staff/{id}', { path: { id: 'staff-1' } }).catch(() => undefined);

    expect(services.crashReporter.reportError).toHaveBeenCalledWith(
      expect.objectContaining({ message: 'DELETE /staff/{id} failed with internal_error' }),
    );
  });
});

describe('getErrorMessage', () => {
  it.each([
    [new ApiError('slot_conflict'), 'Esse horário acabou de ser reservado'],
    [
      new ApiError('rate_limited', { retryAfterSeconds: 90 }),
      'Muitas tentativas. Tente de novo em 2 minutos.',
    ],
    [new ApiError('added_in_a_later_release' as never), 'Algo deu errado. Tente de novo.'],
    [new TypeError('undefined is not a function'), 'Algo deu errado. Tente de novo.'],
  ])('words %s', (error, expected) => {
    expect(getErrorMessage(error)).toBe(expected);
  });
});

describe('applyFieldErrors', () => {
  const errors = [{ field: 'openingHours[2].open', code: 'overlapping_hours' }];
  const error = new ApiError('validation_failed', { problem: { errors } as Problem });

  it('marks the field that contains a nested error', () => {
    const setError = jest.fn();

    applyFieldErrors(error, setError, ['name', 'openingHours']);

    expect(setError.mock.calls).toMatchObject([
      ['openingHours', { message: 'O horário de um dia invade o do dia seguinte.' }, {}],
    ]);
  });

  it('returns false when the form has no such field', () => {
    expect(applyFieldErrors(error, jest.fn(), ['name'])).toBe(false);
  });
});

describe('requireHttpsUrl', () => {
  it('accepts an https URL and drops its trailing slash', () => {
    expect(requireHttpsUrl('https://api.example.com/')).toBe('https://api.example.com');
  });

  it.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
    'refuses %p',
    (apiUrl) => {
      expect(() => requireHttpsUrl(apiUrl)).toThrow('API_URL must be an https:// URL');
    },
  );
});
