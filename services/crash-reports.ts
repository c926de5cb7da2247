import type { ErrorEvent, Exception } from '@sentry/react-native';
import { pick } from 'es-toolkit';

let captureException: ((error: unknown) => void) | undefined;

/** The import is dynamic so that a web build without a DSN never downloads the SDK. */
export async function startCrashReports(dsn: string): Promise<void> {
  const sentry = await import('@sentry/react-native');
  sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record URLs, tapped labels and console output. The limit also reaches the native SDKs.
    maxBreadcrumbs: 0,
    enableCaptureFailedRequests: false,
    beforeSend: scrubEvent,
  });
  captureException = sentry.captureException;
}

export function reportError(error: unknown): void {
  captureException?.(error);
}

/** Keeps only fields that cannot hold customer data. An error's message can, so it is left out. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...pick(event, [
      'type',
      'event_id',
      'timestamp',
      'level',
      'platform',
      'release',
      'dist',
      'environment',
      'sdk',
      'debug_meta',
    ]),
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}

function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames?.map((frame) => ({
    ...pick(frame, ['function', 'lineno', 'colno', 'in_app']),
    // In a browser, a frame outside any script has the page's URL as its file name.
    filename: /\.(js|bundle|jsbundle)$/.test(frame.filename ?? '') ? frame.filename : undefined,
  }));
  return { type, mechanism: mechanism && pick(mechanism, ['type', 'handled']), stacktrace: { frames } };
}
