import * as Sentry from '@sentry/react-native';
import type { Services } from '../types';
import { redactBreadcrumb, redactEvent } from './redaction';

/** The native SDKs send their crash reports without calling `beforeSend`. */
const NATIVE_BREADCRUMB_OPTIONS: Sentry.ReactNativeOptions = {
  enableActivityLifecycleBreadcrumbs: false,
  enableAppComponentBreadcrumbs: false,
  enableAppLifecycleBreadcrumbs: false,
  enableAutoBreadcrumbTracking: false,
  enableNetworkBreadcrumbs: false,
  enableNetworkEventBreadcrumbs: false,
  enableSystemEventBreadcrumbs: false,
  enableUserInteractionBreadcrumbs: false,
};

export function createCrashReporter(dsn?: string): Services['crashReporter'] {
  if (!dsn) {
    return { reportError: () => {} };
  }
  Sentry.init({
    ...NATIVE_BREADCRUMB_OPTIONS,
    dsn,
    sendDefaultPii: false,
    beforeBreadcrumb: redactBreadcrumb,
    beforeSend: redactEvent,
  });
  return { reportError: error => Sentry.captureException(error) };
}
