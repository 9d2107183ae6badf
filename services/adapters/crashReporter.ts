import { captureException, init, type ErrorEvent } from '@sentry/react-native';

export interface CrashReporter {
  /** Reports an error that the app caught. Uncaught errors need no call. */
  reportError(error: unknown): void;
}

/** An error message can quote user text, such as a statement's parameters, so only its type and stack are kept. */
function removeUserData({
  breadcrumbs,
  extra,
  logentry,
  message,
  request,
  user,
  exception,
  ...event
}: ErrorEvent): ErrorEvent {
  const values = (exception?.values ?? []).map(
    ({ value, ...details }) => details
  );
  return { ...event, exception: { values } };
}

/** Without `dsn`, Sentry is not started and nothing is reported. */
export function createSentryCrashReporter(
  dsn: string | undefined
): CrashReporter {
  if (!dsn) return { reportError: () => undefined };
  init({
    dsn,
    sendDefaultPii: false,
    // Native crashes bypass `beforeSend`, and breadcrumbs hold URLs with coordinates.
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    beforeSend: removeUserData,
  });
  return { reportError: error => void captureException(error) };
}
