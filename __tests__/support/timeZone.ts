import { runInThisContext } from 'node:vm';

/** Runs `action` with the phone in `timeZone`. */
export async function runInTimeZone<Result>(
  timeZone: string,
  action: () => Promise<Result>
) {
  // Jest's `process.env` is a copy, and `Date` follows only the original.
  const environment = runInThisContext('process.env');
  const previousTimeZone = environment.TZ;
  environment.TZ = timeZone;
  try {
    return await action();
  } finally {
    environment.TZ = previousTimeZone;
  }
}
