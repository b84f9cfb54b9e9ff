import { useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api';
import { Banner, Button, Row, useToast } from '@/components';
import { useServices } from '@/services';
import { useSession } from '@/session';

const POLL_INTERVAL_MS = 2000;

interface DemoAccount {
  label: string;
  email: string;
}

async function fetchSignInCode(apiUrl: string, email: string): Promise<string> {
  const url = `${apiUrl}/dev/sign-in-code`;
  return (await axios.get<{ code: string }>(url, { params: { email } })).data.code;
}

function DemoAccountButtons(): ReactElement | null {
  const { apiUrl } = useServices();
  const { requestCode, verifyCode } = useSession();
  const showToast = useToast();
  const accounts = useQuery({
    queryKey: ['demoAccounts'],
    queryFn: async () => (await axios.get<DemoAccount[]>(`${apiUrl}/dev/demo-accounts`)).data,
    // The dev server is still compiling during the first `npm run dev`.
    retry: true,
    retryDelay: POLL_INTERVAL_MS,
  });
  const signIn = useMutation({
    mutationFn: async (email: string) => {
      await requestCode(email);
      await verifyCode(email, await fetchSignInCode(apiUrl, email));
    },
    onError: (error) => showToast({ message: getErrorMessage(error), tone: 'error' }),
  });

  if (!accounts.data && accounts.failureCount > 0) {
    return <Banner message={`Aguardando o servidor de desenvolvimento em ${apiUrl}`} />;
  }
  if (!accounts.data?.length) return null;
  return (
    <Row justify="center" wrap>
      {accounts.data.map(({ label, email }) => (
        <Button
          key={email}
          variant="tinted"
          size="small"
          label={`Demo: ${label}`}
          loading={signIn.isPending && signIn.variables === email}
          onPress={() => signIn.mutate(email)}
        />
      ))}
    </Row>
  );
}

function SignInCode({ email }: { email: string }): ReactElement | null {
  const { apiUrl } = useServices();
  const { data: code } = useQuery({
    queryKey: ['signInCode', email],
    queryFn: () => fetchSignInCode(apiUrl, email),
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  return code ? <Banner tone="info" message={`Modo de desenvolvimento: use ${code}`} /> : null;
}

/** One-tap demo accounts on the sign-in screen, and the mailed code on the code screen. */
export function DemoSignInPanel({ email }: { email?: string }): ReactElement {
  return email ? <SignInCode email={email} /> : <DemoAccountButtons />;
}
