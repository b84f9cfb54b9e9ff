import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, hasErrorCode } from '@/api';
import { useToast } from '@/components';
import { useToday } from '@/features/calendar/useToday';
import { useServices } from '@/services';

import { buildFileName, type FileSubject } from './fileName';
import { WORKBOOK_MIME_TYPE, writeWorkbook, type Sheet } from './workbook';

/** A full workbook's data is close to 1 MB compressed, too much for the usual timeout. */
export const EXPORT_TIMEOUT_MS = 60_000;

/** The share of the progress bar that is filled when each step starts. */
const STEP_STARTS = { downloading: 0.1, building: 0.3, writing: 0.8 } as const;

export interface ExportProgress {
  step: keyof typeof STEP_STARTS;
  /** From 0 to 1. */
  completedShare: number;
}

type WorkbookLoader = () => Promise<FileSubject & { sheets: Sheet[] }>;

interface WorkbookExport {
  /** Opens the share sheet and resolves to true, or shows the error and resolves to false. */
  exportWorkbook: (loadWorkbook: WorkbookLoader) => Promise<boolean>;
  /** Null when no export is running. */
  progress: ExportProgress | null;
}

function toWritingProgress(builtShare: number): ExportProgress {
  const { building, writing } = STEP_STARTS;
  const completedShare = building + builtShare * (writing - building);
  return { step: builtShare < 1 ? 'building' : 'writing', completedShare };
}

export function useWorkbookExport(): WorkbookExport {
  const { t } = useTranslation('export');
  const showToast = useToast();
  const { fileSharer } = useServices();
  const today = useToday();
  const [progress, setProgress] = useState<ExportProgress | null>(null);

  async function exportWorkbook(loadWorkbook: WorkbookLoader): Promise<boolean> {
    try {
      setProgress({ step: 'downloading', completedShare: STEP_STARTS.downloading });
      const { sheets, ...subject } = await loadWorkbook();
      const bytes = await writeWorkbook(sheets, (share) => setProgress(toWritingProgress(share)));
      const fileName = buildFileName(subject, today);
      await fileSharer.shareFile({ fileName, mimeType: WORKBOOK_MIME_TYPE, bytes });
      showToast({ message: t('done') });
      return true;
    } catch (error) {
      const isTooLarge = hasErrorCode(error, 'validation_failed');
      showToast({
        message: isTooLarge ? t('tooManyBookings') : getErrorMessage(error),
        tone: 'error',
      });
      return false;
    } finally {
      setProgress(null);
    }
  }

  return { exportWorkbook, progress };
}
