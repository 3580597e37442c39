import Bugsnag, { type Event } from '@bugsnag/react-native';
import type { CrashReporterAdapter } from '../adapters';

// Bugsnag copies a thrown value or a cause that is not an Error into these metadata sections.
const THROWN_VALUE_SECTIONS = [
  'error cause',
  'ErrorUtils globalHandler',
  'promise rejection tracking',
];

const DISABLED_REPORTER: CrashReporterAdapter = {
  reportError() {},
  setUserId() {},
};

/** Any message can quote a name, a task or a URL, so an error keeps only its class and stack. */
function redactEvent(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = '';
  }
  for (const section of THROWN_VALUE_SECTIONS) {
    event.clearMetadata(section);
  }
}

/** The native app starts its Bugsnag client only when `apiKey` is set, and start() needs it. */
export function createCrashReporter(
  apiKey: string | null,
): CrashReporterAdapter {
  if (!apiKey) {
    return DISABLED_REPORTER;
  }
  try {
    // Breadcrumbs hold request URLs and console output.
    Bugsnag.start({ onBreadcrumb: () => false, onError: redactEvent });
  } catch (error) {
    console.warn('Bugsnag.start failed; crash reporting is disabled', error);
    return DISABLED_REPORTER;
  }
  return {
    reportError(error) {
      Bugsnag.notify(
        error instanceof Error
          ? error
          : new Error('thrown value is not an Error'),
      );
    },
    setUserId(id) {
      Bugsnag.setUser(id ?? undefined);
    },
  };
}
