import { useEffect, useState } from 'react';

const MS_PER_SECOND = 1000;

interface Countdown {
  remainingSeconds: number;
  restartCountdown: (seconds: number) => void;
}

/** Counts against a deadline, because timers pause while the user is in their mail app. */
export function useCountdown(initialSeconds: number): Countdown {
  const [deadlineMs, setDeadlineMs] = useState(
    () => Date.now() + initialSeconds * MS_PER_SECOND
  );
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(
      () =>
        setRemainingSeconds(
          Math.max(Math.round((deadlineMs - Date.now()) / MS_PER_SECOND), 0)
        ),
      MS_PER_SECOND
    );
    return () => clearInterval(timer);
  }, [deadlineMs, isRunning]);

  function restartCountdown(seconds: number): void {
    setDeadlineMs(Date.now() + seconds * MS_PER_SECOND);
    setRemainingSeconds(seconds);
  }

  return { remainingSeconds, restartCountdown };
}
