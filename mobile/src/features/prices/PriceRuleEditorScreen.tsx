import { valibotResolver } from '@hookform/resolvers/valibot';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api';
import {
  Button,
  EmptyState,
  Screen,
  Text,
  useConfirm,
  useDiscardGuard,
  useGoBack,
  useToast,
} from '@/components';
import { ConnectionBanner } from '@/features/connection/ConnectionBanner';
import { QueryPlaceholder } from '@/features/connection/QueryPlaceholder';
import { useFacilityConfig } from '@/sync';

import {
  createPriceRuleValues,
  type PriceRuleParams,
  priceRuleSchema,
  type PriceRuleValues,
  toPriceRuleValues,
} from './priceRuleForm';
import { PriceRuleInputs } from './PriceRuleInputs';
import { useDeletePriceRule, usePriceRules, useSavePriceRule } from './usePriceRules';

interface PriceRuleEditorProps {
  ruleId?: string;
  defaultValues: PriceRuleValues;
}

function PriceRuleEditor({ ruleId, defaultValues }: PriceRuleEditorProps): ReactElement {
  const { t } = useTranslation(['prices', 'common']);
  const goBack = useGoBack();
  const confirm = useConfirm();
  const showToast = useToast();
  const saveRule = useSavePriceRule(ruleId);
  const deleteRule = useDeletePriceRule();
  const { control, formState, handleSubmit } = useForm({
    resolver: valibotResolver(priceRuleSchema),
    defaultValues,
  });
  const allowExit = useDiscardGuard(formState.isDirty);

  async function closeAfterWrite(write: Promise<unknown>, successMessage: string): Promise<void> {
    try {
      await write;
      showToast({ message: successMessage });
      allowExit();
      goBack();
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    }
  }

  async function confirmDeletion(id: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (isConfirmed) await closeAfterWrite(deleteRule.mutateAsync(id), t('deletion.done'));
  }

  return (
    <Screen
      title={ruleId ? t('form.editTitle') : t('add')}
      navigation="close"
      banner={<ConnectionBanner />}
      footer={
        <Button
          label={t('form.save')}
          loading={formState.isSubmitting}
          onPress={handleSubmit((fields) =>
            closeAfterWrite(saveRule.mutateAsync(fields), t('form.saved')),
          )}
        />
      }
    >
      <PriceRuleInputs control={control} isNew={!ruleId} />
      <Text variant="secondary">{t('form.existingBookings')}</Text>
      {ruleId !== undefined && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('deletion.action')}
          loading={deleteRule.isPending}
          onPress={() => confirmDeletion(ruleId)}
        />
      )}
    </Screen>
  );
}

export function NewPriceRuleScreen(): ReactElement {
  const params = useLocalSearchParams<PriceRuleParams>();
  const config = useFacilityConfig();
  return <PriceRuleEditor defaultValues={createPriceRuleValues(params, config)} />;
}

export function EditPriceRuleScreen(): ReactElement {
  const { t } = useTranslation('prices');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePriceRules();
  const rule = query.data?.rules.find((candidate) => candidate.id === id);
  if (rule) return <PriceRuleEditor ruleId={id} defaultValues={toPriceRuleValues(rule)} />;

  return (
    <Screen title={t('form.editTitle')} navigation="close">
      {query.data ? (
        <EmptyState
          illustration="prices"
          title={t('form.notFoundTitle')}
          action={{ label: t('form.backToList'), onPress: () => router.dismissTo('/prices') }}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
