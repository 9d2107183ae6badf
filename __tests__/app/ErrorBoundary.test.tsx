import { render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from '@/app/ErrorBoundary';
import { FakeCrashReporter } from '@/dev/fakes/fakeCrashReporter';

function FailingScreen(): never {
  throw new Error('render failed');
}

it('reports a render error and offers a retry', () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const crashReporter = new FakeCrashReporter();

  render(
    <ErrorBoundary crashReporter={crashReporter}>
      <FailingScreen />
    </ErrorBoundary>
  );

  expect(crashReporter.errors).toEqual([new Error('render failed')]);
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
