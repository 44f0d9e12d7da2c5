import { useEffect, useState } from 'react';

/** Texts derived from the estimate, its accessibility label included, change this often at most. */
const SAMPLE_INTERVAL_MS = 10_000;

/** Samples fall on multiples of the interval, so that all components show the same instant. */
function getSampleTime(): number {
  return Math.floor(Date.now() / SAMPLE_INTERVAL_MS) * SAMPLE_INTERVAL_MS;
}

/** The current time in epoch milliseconds, renewed every 10 s while `isRunning`. */
export function useSampledTime(isRunning: boolean): number {
  const [sampleEpochMs, setSampleEpochMs] = useState(getSampleTime);

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    let timer: ReturnType<typeof setTimeout>;
    function takeSample(): void {
      const sampleTime = getSampleTime();
      setSampleEpochMs(sampleTime);
      timer = setTimeout(
        takeSample,
        sampleTime + SAMPLE_INTERVAL_MS - Date.now(),
      );
    }
    takeSample();
    return () => clearTimeout(timer);
  }, [isRunning]);

  return sampleEpochMs;
}
