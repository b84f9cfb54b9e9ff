import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isConnectionError } from '@/api';
import { Button, Card, Column, Row, Section, Skeleton, Text } from '@/components';
import { colors, radii, spacing } from '@/constants/theme';

import type { HistoryEntry } from './historyText';
import { useAuthorshipText, useChangeText } from './useHistoryText';

function Timeline({ history }: { history: HistoryEntry[] }): ReactElement {
  const getChangeText = useChangeText();
  const getAuthorshipText = useAuthorshipText();
  return (
    <View>
      {[...history].reverse().map((entry, index) => {
        const [summary, ...details] = getChangeText(entry);
        const isLast = index === history.length - 1;
        return (
          <Row key={entry.id} gap="md" align="stretch">
            <View style={styles.rail}>
              <View style={styles.dot} />
              {!isLast && <View style={styles.line} />}
            </View>
            <Column gap="none" flex style={!isLast && styles.entryGap}>
              <Text weight="medium">{summary}</Text>
              {details.map((detail) => (
                <Text key={detail} variant="secondary" color="text">
                  {detail}
                </Text>
              ))}
              <Text variant="secondary">{getAuthorshipText(entry.createdAt, entry.userId)}</Text>
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

interface BookingHistoryProps {
  history: HistoryEntry[] | undefined;
  error: unknown;
  onRetry: () => void;
}

export function BookingHistory({ history, error, onRetry }: BookingHistoryProps): ReactElement {
  const { t } = useTranslation(['bookings', 'common']);
  return (
    <Section title={t('detail.history')}>
      <Card>
        {history ? (
          <Timeline history={history} />
        ) : isConnectionError(error) ? (
          <Text variant="secondary">{t('detail.historyOffline')}</Text>
        ) : error ? (
          <>
            <Text variant="secondary">{t('detail.historyError')}</Text>
            <Button variant="tinted" size="small" label={t('common:retry')} onPress={onRetry} />
          </>
        ) : (
          <Column gap="sm">
            <Skeleton width="70%" height={16} />
            <Skeleton width="45%" height={14} />
          </Column>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center', paddingTop: 6, gap: spacing.xs },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.primaryBright },
  line: { flex: 1, width: 2, backgroundColor: colors.primaryTint },
  entryGap: { paddingBottom: spacing.md },
});
