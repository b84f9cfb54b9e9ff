import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  Icon,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Section,
  Text,
  Touchable,
} from '@/components';
import { colors, spacing, TOUCH_TARGET } from '@/constants/theme';
import { useSession } from '@/session';
import { usePreference } from '@/sync';

import { useFirstSteps } from './useFirstSteps';

/** The owner's checklist. Renders nothing once every step is done. */
export function FirstStepsChecklist(): ReactElement | null {
  const { t } = useTranslation('help');
  const steps = useFirstSteps();
  const doneCount = steps.filter((step) => step.isDone).length;
  if (doneCount === steps.length) return null;

  return (
    <Section title={t('firstSteps.progress', { doneCount, stepCount: steps.length })}>
      <ListGroup>
        {steps.map(({ id, href, isDone }) => (
          <ListRow
            key={id}
            leading={
              <Icon
                name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={isDone ? 'primary' : 'textDisabled'}
              />
            }
            title={t(`firstSteps.${id}`)}
            value={isDone ? t('firstSteps.done') : undefined}
            onPress={isDone ? undefined : () => router.push(href)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

/** A strip with the owner's next step, until every step is done or it is dismissed. */
export function FirstStepsBanner(): ReactElement | null {
  const { t } = useTranslation('help');
  const { isOwner } = useSession();
  const [isDismissed, setIsDismissed] = usePreference<boolean>('isFirstStepsDismissed', false);
  const steps = useFirstSteps();
  const nextStep = steps.find((step) => !step.isDone);
  if (!isOwner || isDismissed || !nextStep) return null;

  const doneCount = steps.filter((step) => step.isDone).length;
  return (
    <Row gap="none" style={styles.banner}>
      <Touchable onPress={() => router.push(nextStep.href)} style={styles.nextStep}>
        <Icon name="flag-outline" color="primaryDark" />
        <Column gap="none" flex>
          <Text variant="caption" color="textNeutral">
            {t('firstSteps.progress', { doneCount, stepCount: steps.length })}
          </Text>
          <Text variant="label" color="primaryDark">
            {t(`firstSteps.${nextStep.id}`)}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon="close"
        color="textSecondary"
        aria-label={t('firstSteps.dismiss')}
        onPress={() => setIsDismissed(true)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    backgroundColor: colors.primaryTint,
  },
  nextStep: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
