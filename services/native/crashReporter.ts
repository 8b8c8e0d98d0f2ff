import * as Sentry from '@sentry/react-native';

import { version } from '../../package.json';
import type { CrashReporter } from '../crashReporter';

/**
 * A message can quote the user's text: a SQL error lists its parameters. Sentry also parses a
 * message's later lines as stack frames, so frames that repeat part of the message go too.
 */
function removeMessage({
  type,
  value = '',
  stacktrace,
  mechanism,
}: Sentry.Exception): Sentry.Exception {
  const isCodeFrame = ({ lineno, filename = '' }: Sentry.StackFrame): boolean =>
    lineno !== undefined && !value.includes(filename.replace(/^app:\/+/, ''));
  return { type, mechanism, stacktrace: { frames: stacktrace?.frames?.filter(isCodeFrame) } };
}

/** Keeps only the fields that cannot hold the user's text. */
function removePrivateData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk } = event;
  const { app, device, os } = event.contexts ?? {};
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk },
    contexts: { app, device, os },
    debug_meta: event.debug_meta,
    exception: { values: event.exception?.values?.map(removeMessage) },
  };
}

/** Without `dsn`, errors only go to the device log. */
export function startCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { reportError: error => console.error(error) };
  }
  Sentry.init({
    dsn,
    release: `degchi@${version}`,
    sendDefaultPii: false,
    // Breadcrumbs hold console output and control labels. This also applies to the native SDKs,
    // whose crash events do not pass through `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: removePrivateData,
  });
  return { reportError: error => Sentry.captureException(error) };
}
