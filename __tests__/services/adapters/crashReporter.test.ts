import { captureException, init } from '@sentry/react-native';
import { createSentryCrashReporter } from '@/services/adapters/crashReporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'http://key@localhost/1';

function getSentryOptions() {
  createSentryCrashReporter(DSN);
  return jest.mocked(init).mock.calls[0]![0];
}

beforeEach(() => jest.clearAllMocks());

it.each([undefined, ''])('does not use Sentry when the DSN is %p', dsn => {
  createSentryCrashReporter(dsn).reportError(new Error('failure'));

  expect(init).not.toHaveBeenCalled();
  expect(captureException).not.toHaveBeenCalled();
});

it('passes a caught error to Sentry', () => {
  createSentryCrashReporter(DSN).reportError(new Error('failure'));

  expect(captureException).toHaveBeenCalledWith(new Error('failure'));
});

it('turns off breadcrumbs, screenshots and personal data for native crashes', () => {
  expect(getSentryOptions()).toMatchObject({
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    sendDefaultPii: false,
  });
});

it('sends the type and stack of an error without user data', () => {
  const stacktrace = { frames: [{ function: 'insertEntries', lineno: 12 }] };

  const event = getSentryOptions().beforeSend!(
    {
      type: undefined,
      release: '1.0.0',
      exception: {
        values: [
          {
            type: 'DrizzleError',
            value: 'params: Northern Lights',
            stacktrace,
          },
        ],
      },
      message: 'Northern Lights',
      extra: { __serialized__: { note: 'Northern Lights' } },
      user: { email: 'grower@example.com' },
      request: { url: '/weather?lat=52.4&lon=4.9' },
      breadcrumbs: [{ data: { url: '/weather?lat=52.4&lon=4.9' } }],
    },
    {}
  );

  expect(event).toEqual({
    release: '1.0.0',
    exception: { values: [{ type: 'DrizzleError', stacktrace }] },
  });
});
