import * as v from 'valibot';

import { t } from '@/i18n';
import { createTextSchema } from '@/utils/textSchema';

export const userNameSchema = createTextSchema({
  minLength: 2,
  maxLength: 80,
  requiredMessage: t('settings:userNameRequired'),
});

export const userNameFormSchema = v.object({ userName: userNameSchema });
