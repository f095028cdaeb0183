import { randomUUID } from "expo-crypto";
import { useCallback, useState } from "react";

/**
 * Return a key that stays the same across the retries of one creating write. Call
 * `renewIdempotencyKey` after a success if the screen can create another record.
 */
export function useIdempotencyKey(): { idempotencyKey: string; renewIdempotencyKey: () => void } {
  const [idempotencyKey, setIdempotencyKey] = useState(randomUUID);
  const renewIdempotencyKey = useCallback(() => setIdempotencyKey(randomUUID()), []);
  return { idempotencyKey, renewIdempotencyKey };
}
