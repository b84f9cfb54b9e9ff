import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Illustration, ListGroup, ListRow, Screen, Section, Text } from '@/components';
import { LegalDocumentLinks } from '@/features/privacy/LegalDocumentLinks';
import { useSession } from '@/session';

import { FirstStepsChecklist } from './FirstSteps';
import { GUIDES } from './guides';
import { SupportContactRow } from './SupportContactRow';

export function HelpScreen(): ReactElement {
  const { t } = useTranslation('help');
  const { me, isOwner } = useSession();
  const isManager = me?.membership?.role === 'manager';

  return (
    <Screen title={t('title')}>
      {isOwner && <FirstStepsChecklist />}
      <Section title={t('guidesSection')}>
        <ListGroup>
          {GUIDES.filter((guide) => !(isManager && guide.isOwnerOnly)).map(
            ({ id, illustration }) => (
              <ListRow
                key={id}
                leading={<Illustration name={illustration} size={48} />}
                title={t(`guides.${id}.title`)}
                subtitle={t(`guides.${id}.summary`)}
                strong
                onPress={() => router.push(`/help/${id}`)}
              />
            ),
          )}
        </ListGroup>
      </Section>
      <Section title={t('questionsSection')}>
        <ListGroup>
          {t('questions', { returnObjects: true }).map((entry) => (
            <QuestionRow key={entry.question} {...entry} />
          ))}
        </ListGroup>
      </Section>
      <Section title={t('support.section')}>
        <ListGroup>
          <SupportContactRow title={t('support.contact')} />
        </ListGroup>
      </Section>
      <LegalDocumentLinks />
    </Screen>
  );
}

function QuestionRow({ question, answer }: { question: string; answer: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow title={question} expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />
      {isExpanded && (
        <Text color="textNeutral" style={styles.answer}>
          {answer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { paddingHorizontal: 14, paddingBottom: 14 },
});
