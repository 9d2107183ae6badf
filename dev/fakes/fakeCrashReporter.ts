import type { CrashReporter } from '@/services/adapters/crashReporter';

/** Records the errors and sends nothing. */
export class FakeCrashReporter implements CrashReporter {
  readonly errors: unknown[] = [];

  reportError(error: unknown): void {
    this.errors.push(error);
  }
}
