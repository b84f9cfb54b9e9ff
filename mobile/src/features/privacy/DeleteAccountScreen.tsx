import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useApi } from '@/api';
import {
  Button,
  Card,
  Icon,
  IconTile,
  Row,
  Screen,
  Text,
  TextField,
  useConfirm,
  useErrorToast,
  useToast,
} from '@/components';
import { useSession } from '@/session';
import { useFacilityConfig } from '@/sync';
import { normalizeSearchText } from '@/utils/textSearch';

export function DeleteAccountScreen(): ReactElement {
  const { isOwner } = useSession();
  return isOwner ? <OwnerDeletion /> : <UserDeletion />;
}

function OwnerDeletion(): ReactElement {
  const { t } = useTranslation('privacy');
  const api = useApi();
  const { reloadMe } = useSession();
  const { name } = useFacilityConfig().facility;
  const nameInput = useRef<TextInput>(null);
  const [typedName, setTypedName] = useState('');
  const [nameError, setNameError] = useState<string>();

  async function deleteFacility(): Promise<void> {
    if (normalizeSearchText(typedName) !== normalizeSearchText(name)) {
      setNameError(t('deletion.facilityNameMismatch', { name }));
      nameInput.current?.focus();
      return;
    }
    await api.post('/me/deletion', { body: { facilityName: name } });
    await reloadMe();
  }

  return (
    <DeletionScreen audience="owner" onDelete={deleteFacility}>
      <Button
        variant="tinted"
        icon="download-outline"
        label={t('deletion.exportFirst')}
        onPress={() => router.push('/export')}
      />
      <TextField
        ref={nameInput}
        label={t('deletion.facilityName')}
        hint={t('deletion.facilityNameHint', { name })}
        error={nameError}
        value={typedName}
        autoCorrect={false}
        onChangeText={(text) => {
          setTypedName(text);
          setNameError(undefined);
        }}
      />
    </DeletionScreen>
  );
}

function UserDeletion(): ReactElement {
  const { t } = useTranslation('privacy');
  const api = useApi();
  const { signOut } = useSession();
  const confirm = useConfirm();
  const showToast = useToast();

  async function deleteUser(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.title'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await api.post('/me/deletion', { body: {} });
    await signOut();
    showToast({ message: t('deletion.done') });
  }

  return <DeletionScreen audience="user" onDelete={deleteUser} />;
}

interface DeletionScreenProps {
  audience: 'owner' | 'user';
  onDelete: () => Promise<void>;
  children?: ReactNode;
}

function DeletionScreen({ audience, onDelete, children }: DeletionScreenProps): ReactElement {
  const { t } = useTranslation('privacy');
  const showError = useErrorToast();
  const deletion = useMutation({
    mutationFn: onDelete,
    onError: showError,
  });

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <Button
          variant="danger"
          label={t(`deletion.${audience}.submit`)}
          loading={deletion.isPending}
          onPress={() => deletion.mutate()}
        />
      }
    >
      <Card>
        <Row gap="md">
          <IconTile icon="warning-outline" tone="danger" />
          <Text variant="heading" role="heading">
            {t(`deletion.${audience}.heading`)}
          </Text>
        </Row>
        {t(`deletion.${audience}.consequences`, { returnObjects: true }).map((consequence) => (
          <Row key={consequence} align="flex-start">
            <Icon name="remove" color="danger" />
            <Text color="textNeutral">{consequence}</Text>
          </Row>
        ))}
        <Text variant="secondary">{t('deletion.retention')}</Text>
      </Card>
      {children}
    </Screen>
  );
}
