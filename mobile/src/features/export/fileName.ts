import { t } from '@/i18n';
import { normalizeSearchText } from '@/utils/textSearch';
import type { LocalDate } from '@/utils/time';

export interface FileSubject {
  type: 'facility' | 'customer';
  /** Any text. Only its letters and digits reach the file name. */
  name: string;
  partNumber?: number;
}

/** `'quadrario-arena-mare-alta-2027-01-13.xlsx'` */
export function buildFileName({ type, name, partNumber }: FileSubject, date: LocalDate): string {
  const fileName = t(`export:fileName.${type}`, { name: normalizeSearchText(name), date });
  const numberedName = partNumber
    ? t('export:fileName.part', { fileName, number: partNumber })
    : fileName;
  return `${numberedName.replace(/[^a-z\d]+/g, '-')}.xlsx`;
}
