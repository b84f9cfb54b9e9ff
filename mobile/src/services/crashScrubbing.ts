import type { ErrorEvent } from '@sentry/react-native';

const SAFE_CONTEXTS = ['app', 'os', 'react_native_context'];

/** Names have no pattern of their own, so quoted text and capitalized words are removed. */
const SENSITIVE_PATTERNS = [
  /"[^"]*"|“[^”]*”/g,
  /[^\s@]+(@|%40)[^\s@]+/g,
  /\?\S+/g,
  /[\w-]{32,}(\.[\w-]+)*/g,
  /\+?\(?\d[\d\s().-]{4,}\d/g,
  /(?<=[^A-Za-z\d])[A-ZÀ-Ý][a-zà-ÿ]+(?![A-Za-z])|^[A-ZÀ-Ý][a-zà-ÿ]+(?= [A-ZÀ-Ý][a-zà-ÿ])/g,
];

/** Removes phone numbers, e-mail addresses, names, tokens and query strings from `text`. */
export function scrubText(text: string): string {
  return SENSITIVE_PATTERNS.reduce((result, pattern) => result.replace(pattern, '[removed]'), text);
}

/** Keeps the stack traces and the version details of `event`, and no field with personal data. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { user, request, extra, breadcrumbs, logentry, server_name, ...safeFields } = event;
  const contexts = Object.entries(event.contexts ?? {});
  const device = event.contexts?.device;
  return {
    ...safeFields,
    message: event.message && scrubText(event.message),
    contexts: {
      ...Object.fromEntries(contexts.filter(([name]) => SAFE_CONTEXTS.includes(name))),
      // The device's name is usually its owner's.
      device: { manufacturer: device?.manufacturer, model: device?.model },
    },
    exception: {
      values: event.exception?.values?.map((exception) => ({
        ...exception,
        value: exception.value && scrubText(exception.value),
      })),
    },
  };
}
