import { useEffect } from "react";

import { updateLanguage } from "@/api/generated/account/account";
import { useSession } from "@/context/SessionContext";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useLanguage } from "@/hooks/useLanguage";
import { useSetCurrentUser } from "@/hooks/useSetCurrentUser";

/** Keep the account's language, in which emails are written, equal to the app's. */
export function useAccountLanguageSync(): void {
  const accountLanguage = useSession().user?.language;
  const language = useLanguage();
  const isOffline = useIsOffline();
  const setCurrentUser = useSetCurrentUser();

  useEffect(() => {
    if (accountLanguage && accountLanguage !== language && !isOffline) {
      // A failure needs no message: the next start or reconnection repeats the request.
      updateLanguage({ language }).then(setCurrentUser, () => undefined);
    }
  }, [accountLanguage, language, isOffline, setCurrentUser]);
}
