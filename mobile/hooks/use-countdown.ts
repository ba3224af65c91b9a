import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

interface Countdown {
  remainingSeconds: number;
  startCountdown: (seconds: number) => void;
}

/** Counts down by the clock, because timers pause while the app is in the background. */
export function useCountdown(initialSeconds: number): Countdown {
  const [now, setNow] = useState(Date.now);
  const [endTime, setEndTime] = useState(now + initialSeconds * SECOND_MS);
  const isRunning = now < endTime;

  useEffect(() => {
    if (isRunning) {
      const interval = setInterval(() => setNow(Date.now()), SECOND_MS);
      return () => clearInterval(interval);
    }
  }, [isRunning]);

  return {
    remainingSeconds: Math.max(0, Math.ceil((endTime - now) / SECOND_MS)),
    startCountdown(seconds) {
      const startTime = Date.now();
      setNow(startTime);
      setEndTime(startTime + seconds * SECOND_MS);
    },
  };
}
