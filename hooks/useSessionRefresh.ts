import { replaceEqualDeep } from "@tanstack/react-query";
import { useEffect } from "react";

import { useGetMe } from "@/api/generated/account/account";
import { refreshSession } from "@/api/generated/auth/auth";
import { getSession, saveSession } from "@/api/sessionStore";

const TOKEN_RENEWAL_AGE_MS = 24 * 60 * 60 * 1000;

async function renewToken(token: string): Promise<void> {
  // A failed renewal is repeated after the next successful `GET /me`.
  const renewedSession = await refreshSession().catch(() => null);
  if (renewedSession && getSession()?.token === token) await saveSession(renewedSession);
}

/** Keep the stored user equal to `GET /me`, and renew a token that is over a day old. */
export function useSessionRefresh(): void {
  const { data: user, dataUpdatedAt, isSuccess, isFetchedAfterMount } = useGetMe();
  const isCurrent = isSuccess && isFetchedAfterMount;

  useEffect(() => {
    const session = getSession();
    if (!isCurrent || !user || session?.user.id !== user.id) return;
    // An unchanged user keeps its identity, so that the screens that read it do not render.
    void saveSession({ ...session, user: replaceEqualDeep(session.user, user) });
    if (dataUpdatedAt - session.receivedAt > TOKEN_RENEWAL_AGE_MS) void renewToken(session.token);
  }, [user, dataUpdatedAt, isCurrent]);
}
