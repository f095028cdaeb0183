import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from "react";

import { logOut } from "@/api/generated/auth/auth";
import type { Session, Me } from "@/api/generated/model";
import { clearPersistedData } from "@/api/persistence";
import {
  clearSession,
  getSession,
  restoreSession,
  saveSession,
  subscribeToSession,
} from "@/api/sessionStore";
import { QueryProvider } from "@/context/QueryProvider";
import { useServices } from "@/context/ServicesContext";
import { useSessionRefresh } from "@/hooks/useSessionRefresh";

interface SessionContextValue {
  user: Me | null;
  token: string | null;
  signIn: (session: Session) => Promise<void>;
  /** End the session on this device, and revoke its token if the server can be reached. */
  signOut: () => Promise<void>;
  /** End a session whose token the server has already revoked. */
  clearSession: () => Promise<void>;
}

const SessionContext = createContext<SessionContextValue | null>(null);

async function signOut(): Promise<void> {
  await Promise.allSettled([logOut(), clearSession()]);
}

function SessionRefresher(): null {
  useSessionRefresh();
  return null;
}

/** Provide the stored session and a query cache that belongs to its account alone. */
export function SessionProvider({ children }: PropsWithChildren): ReactElement | null {
  const { crashReporter } = useServices();
  const [isRestored, setIsRestored] = useState(false);
  const session = useSyncExternalStore(subscribeToSession, getSession);
  const user = session?.user ?? null;
  const token = session?.token ?? null;

  useEffect(() => {
    restoreSession()
      .catch(clearSession)
      .finally(() => setIsRestored(true));
  }, []);

  useEffect(() => {
    if (!isRestored) return;
    crashReporter.setUser(user && { id: user.id, role: user.role });
    if (!user) void clearPersistedData();
  }, [crashReporter, isRestored, user]);

  const value = useMemo(
    () => ({ user, token, signIn: saveSession, signOut, clearSession }),
    [user, token],
  );

  if (!isRestored) return null;
  return (
    <SessionContext value={value}>
      <QueryProvider key={user?.id} user={user}>
        {user && <SessionRefresher />}
        {children}
      </QueryProvider>
    </SessionContext>
  );
}

export function useSession(): SessionContextValue {
  const value = use(SessionContext);
  if (!value) throw new Error("useSession requires a SessionProvider ancestor");
  return value;
}

/** Return the signed-in user. Requires a screen that is mounted only while signed in. */
export function useCurrentUser(): Me {
  const { user } = useSession();
  if (!user) throw new Error("useCurrentUser requires a signed-in user");
  return user;
}
