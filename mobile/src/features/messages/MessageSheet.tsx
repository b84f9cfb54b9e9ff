import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Column, Row, Sheet, Text } from '@/components';
import { colors, radii, spacing } from '@/constants/theme';
import { useSession } from '@/session';
import { useFacilityConfig } from '@/sync';
import { joinParagraphs } from '@/utils/messageText';

import { useMessaging } from './useMessaging';
import { useStaleDataNotice } from './useStaleDataNotice';

interface MessageSheetProps {
  isOpen: boolean;
  onClose: () => void;
  phone: string;
  text: string;
  isPaymentRequest: boolean;
  /** Shown above the preview. */
  children?: ReactNode;
}

/** Previews `text`, then hands it to WhatsApp or the system share sheet. */
export function MessageSheet({
  isOpen,
  onClose,
  phone,
  text,
  isPaymentRequest,
  children,
}: MessageSheetProps): ReactElement {
  const { t } = useTranslation('messages');
  const { isOwner } = useSession();
  const { pixKey } = useFacilityConfig().facility;
  const { shareText, openWhatsApp } = useMessaging();
  const message = joinParagraphs(text, useStaleDataNotice());

  const footer = (
    <Column gap="sm">
      <Button
        icon="logo-whatsapp"
        label={t('sendWhatsApp')}
        onPress={() => openWhatsApp(phone, message).then(onClose)}
      />
      <Row>
        <Button
          variant="neutral"
          size="small"
          label={t('openChat')}
          style={styles.button}
          onPress={() => openWhatsApp(phone).then(onClose)}
        />
        <Button
          variant="tinted"
          size="small"
          label={t('share')}
          style={styles.button}
          onPress={() => shareText(message).then(onClose)}
        />
      </Row>
    </Column>
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('sheetTitle')} footer={footer}>
      <Column>
        {children}
        <View style={styles.preview}>
          <Text>{message}</Text>
        </View>
        {isPaymentRequest && isOwner && !pixKey && (
          <Text variant="secondary">{t('missingPixKey')}</Text>
        )}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
  preview: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primarySoft,
  },
});
