import { useEffect, useState } from "react";

const UPDATE_INTERVAL_MS = 30_000;

/** Return the phone's time, kept current for countdowns. No rule may depend on it. */
export function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return currentTime;
}
