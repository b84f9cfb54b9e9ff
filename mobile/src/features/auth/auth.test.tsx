import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createProblem, renderScreen } from '@test/render';

import { SignInScreen } from './SignInScreen';
import { VerifyCodeScreen } from './VerifyCodeScreen';

describe('SignInScreen', () => {
  function submitEmail(email: string) {
    fireEvent.changeText(screen.getByLabelText('Seu e-mail'), email);
    fireEvent.press(screen.getByRole('button', { name: 'Entrar' }));
  }

  it('requests a code for the trimmed, lowercase address', async () => {
    const { server } = await renderScreen(<SignInScreen />, {
      isSignedOut: true,
      handlers: { 'POST /auth/request-code': () => undefined },
    });

    submitEmail(' Renata@Example.com ');

    await waitFor(() => expect(router.push).toHaveBeenCalled());
    expect(server.getRequests('POST /auth/request-code')).toMatchObject([
      { body: { email: 'renata@example.com' } },
    ]);
  });

  it('refuses an address without a domain ending', async () => {
    await renderScreen(<SignInScreen />, { isSignedOut: true });

    submitEmail('renata@gmail');

    expect(await screen.findByText(/Confira o e-mail/)).toBeOnTheScreen();
  });

  it('keeps the address and says why when offline', async () => {
    await renderScreen(<SignInScreen />, { isSignedOut: true, isOffline: true });

    submitEmail('renata@example.com');

    expect(await screen.findByText(/sem internet\. /)).toBeOnTheScreen();
    expect(screen.getByLabelText('Seu e-mail')).toHaveDisplayValue('renata@example.com');
  });
});

describe('VerifyCodeScreen', () => {
  const options = { isSignedOut: true, params: { email: 'renata@example.com' } };

  afterEach(() => jest.useRealTimers());

  it('clears a refused code', async () => {
    const { server } = await renderScreen(<VerifyCodeScreen />, options);
    server.on('POST /auth/verify', () => {
      throw createProblem(401, 'invalid_code');
    });

    fireEvent.changeText(screen.getByLabelText('Código de 6 dígitos'), '123456');

    expect(await screen.findByText(/Código incorreto/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Código de 6 dígitos')).toHaveDisplayValue('');
  });

  it('keeps the code for a retry when offline', async () => {
    await renderScreen(<VerifyCodeScreen />, { ...options, isOffline: true });

    fireEvent.changeText(screen.getByLabelText('Código de 6 dígitos'), '123456');

    expect(await screen.findByRole('button', { name: 'Tentar de novo' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Código de 6 dígitos')).toHaveDisplayValue('123456');
  });

  it('offers a new code after 30 seconds by the clock', async () => {
    jest.useFakeTimers();
    const { services } = await renderScreen(<VerifyCodeScreen />, {
      ...options,
      now: '2027-01-13T10:00:00Z',
    });
    expect(screen.queryByRole('button', { name: 'Reenviar código' })).toBeNull();

    jest.spyOn(services.clock, 'now').mockReturnValue(new Date('2027-01-13T10:00:30Z'));
    act(() => jest.advanceTimersByTime(1000));

    expect(screen.getByRole('button', { name: 'Reenviar código' })).toBeEnabled();
  });
});
