import * as v from 'valibot';

import type { Court } from '@/api/types';
import { t } from '@/i18n';
import { listCourtSports, resolveSport } from '@/utils/sports';
import { normalizeSearchText } from '@/utils/textSearch';
import { createTextSchema } from '@/utils/textSchema';

export type CourtFields = Pick<Court, 'name' | 'sports' | 'active'>;

export interface CourtFormValues extends CourtFields {
  /** A sport that was typed and not yet added as a chip. Saving adds it. */
  otherSport: string;
}

/** Returns `sports` with the sport that `text` names, unless `text` is blank or already in it. */
export function addTypedSport(
  sports: readonly string[],
  text: string,
  courts: readonly Court[],
): string[] {
  if (text.trim() === '') return [...sports];
  return [...new Set([...sports, resolveSport(text, [...sports, ...listCourtSports(courts)])])];
}

/** `otherCourts` are the facility's courts without the one being edited. */
export function createCourtSchema(
  otherCourts: readonly Court[],
): v.GenericSchema<CourtFormValues, CourtFields> {
  const takenNames = otherCourts.map((court) => normalizeSearchText(court.name));
  return v.pipe(
    v.object({
      name: v.pipe(
        createTextSchema({ maxLength: 40, requiredMessage: t('courts:editor.nameRequired') }),
        v.check(
          (name) => !takenNames.includes(normalizeSearchText(name)),
          t('courts:editor.nameTaken'),
        ),
      ),
      sports: v.array(v.string()),
      otherSport: createTextSchema({ maxLength: 40 }),
      active: v.boolean(),
    }),
    v.forward(
      v.check(
        ({ sports, otherSport }) => sports.length > 0 || otherSport !== '',
        t('courts:editor.sportsRequired'),
      ),
      ['sports'],
    ),
    v.transform(({ name, sports, otherSport, active }) => ({
      name,
      active,
      sports: addTypedSport(sports, otherSport, otherCourts),
    })),
  );
}
