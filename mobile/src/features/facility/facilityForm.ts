import * as v from 'valibot';

import type { Facility } from '@/api/types';
import { userNameSchema } from '@/features/settings/userNameSchema';
import { t } from '@/i18n';
import { createTextSchema } from '@/utils/textSchema';

import {
  DEFAULT_WEEKLY_HOURS,
  findWeeklyHoursError,
  toOpeningHours,
  toWeeklyHours,
  type DayHours,
} from './weeklyHours';

const facilityEntries = {
  name: createTextSchema({
    minLength: 2,
    maxLength: 80,
    requiredMessage: t('facility:nameRequired'),
  }),
  city: createTextSchema({
    minLength: 2,
    maxLength: 80,
    requiredMessage: t('facility:cityRequired'),
  }),
  timezone: v.string(),
  openingHours: v.pipe(
    v.custom<DayHours[]>(Array.isArray),
    v.check(
      (days) => findWeeklyHoursError(days) === null,
      ({ input }) => findWeeklyHoursError(input) ?? '',
    ),
    v.transform((days) => toOpeningHours(days)),
  ),
  slotMinutes: v.number(),
  cancelNoticeHours: v.number(),
};

export const setupSchema = v.object({ ...facilityEntries, userName: userNameSchema });

export const facilitySettingsSchema = v.object({
  ...facilityEntries,
  pixKey: v.pipe(
    createTextSchema({ maxLength: 140 }),
    v.transform((pixKey) => pixKey || null),
  ),
});

/** The values that the setup form and the settings form share. */
export type FacilityFormValues = Omit<v.InferInput<typeof setupSchema>, 'userName'>;

export type FacilitySettings = v.InferOutput<typeof facilitySettingsSchema>;

export const DEFAULT_FACILITY_VALUES: FacilityFormValues = {
  name: '',
  city: '',
  timezone: 'America/Sao_Paulo',
  openingHours: DEFAULT_WEEKLY_HOURS,
  slotMinutes: 60,
  cancelNoticeHours: 24,
};

export function toSettingsValues(facility: Facility): v.InferInput<typeof facilitySettingsSchema> {
  const { name, city, timezone, slotMinutes, cancelNoticeHours } = facility;
  return {
    name,
    city,
    timezone,
    slotMinutes,
    cancelNoticeHours,
    openingHours: toWeeklyHours(facility.openingHours),
    pixKey: facility.pixKey ?? '',
  };
}
