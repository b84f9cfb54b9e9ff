import { useMemo } from 'react';

import { useToast } from '@/components';
import { t } from '@/i18n';
import { useServices } from '@/services';
import { formatPhone } from '@/utils/phone';

interface Messaging {
  shareText: (text: string) => Promise<void>;
  openWhatsApp: (phone: string, text?: string) => Promise<void>;
  callPhone: (phone: string) => Promise<void>;
}

/** Amounts carry a no-break space on screen; a message gets an ordinary one. */
function toPlainText(text: string): string {
  return text.replaceAll('\u00a0', ' ');
}

/** Hands text and E.164 phone numbers to other apps. A failure shows a toast and never rejects. */
export function useMessaging(): Messaging {
  const { textSharer, urlOpener } = useServices();
  const showToast = useToast();

  return useMemo(() => {
    async function runWithErrorToast(
      action: () => Promise<unknown>,
      message: string,
    ): Promise<void> {
      try {
        await action();
      } catch {
        showToast({ message, tone: 'error' });
      }
    }

    return {
      shareText: (text) =>
        runWithErrorToast(
          () => textSharer.shareText(toPlainText(text)),
          t('messages:errors.share'),
        ),
      openWhatsApp: (phone, text) => {
        const query = text ? `?text=${encodeURIComponent(toPlainText(text))}` : '';
        return runWithErrorToast(
          () => urlOpener.openUrl(`https://wa.me/${phone.replace('+', '')}${query}`),
          t('messages:errors.whatsApp', { phone: formatPhone(phone) }),
        );
      },
      callPhone: (phone) =>
        runWithErrorToast(
          () => urlOpener.openUrl(`tel:${phone}`),
          t('messages:errors.call', { phone: formatPhone(phone) }),
        ),
    };
  }, [showToast, textSharer, urlOpener]);
}
