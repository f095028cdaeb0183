import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Session } from "@/api/generated/model";
import { createEmitter } from "@/utils/createEmitter";

const STORAGE_KEY = "session";

interface StoredSession extends Session {
  /** When the device received `token`, in epoch milliseconds. */
  receivedAt: number;
}

let currentSession: StoredSession | null = null;
const sessionChanges = createEmitter<void>();

export const subscribeToSession = sessionChanges.subscribe;

function publishSession(session: StoredSession | null): void {
  currentSession = session;
  sessionChanges.emit();
}

export function getSession(): StoredSession | null {
  return currentSession;
}

export async function restoreSession(): Promise<void> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  publishSession(json ? JSON.parse(json) : null);
}

export async function saveSession({
  token,
  user,
  receivedAt = Date.now(),
}: Session & { receivedAt?: number }): Promise<void> {
  const session = { token, user, receivedAt };
  publishSession(session);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(session));
}

/** Forget the session on this device without telling the server. */
export async function clearSession(): Promise<void> {
  publishSession(null);
  await AsyncStorage.removeItem(STORAGE_KEY);
}
