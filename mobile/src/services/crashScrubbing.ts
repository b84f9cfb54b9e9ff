import type { ErrorEvent, Exception } from '@sentry/react-native';

const PLACEHOLDER = '[removed]';
const SAFE_CONTEXTS = ['app', 'os', 'react_native_context'];

/**
 * The app and the JavaScript engine build these errors' messages from identifiers. Any other
 * message can quote its input in a form that no pattern finds, such as a lowercase name.
 */
const TYPES_WITH_REPORTED_MESSAGE = ['ApiError', 'ReferenceError', 'TypeError'];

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
  return SENSITIVE_PATTERNS.reduce((result, pattern) => result.replace(pattern, PLACEHOLDER), text);
}

function scrubException({ value = '', ...exception }: Exception): Exception {
  const isReported = TYPES_WITH_REPORTED_MESSAGE.includes(exception.type ?? '');
  return { ...exception, value: isReported ? scrubText(value) : PLACEHOLDER };
}

/** Keeps the stack traces and the version details of `event`, and no field with personal data. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { message, user, request, extra, breadcrumbs, logentry, server_name, ...safeFields } =
    event;
  const contexts = Object.entries(event.contexts ?? {});
  const device = event.contexts?.device;
  return {
    ...safeFields,
    contexts: {
      ...Object.fromEntries(contexts.filter(([name]) => SAFE_CONTEXTS.includes(name))),
      // The device's name is usually its owner's.
      device: { manufacturer: device?.manufacturer, model: device?.model },
    },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
