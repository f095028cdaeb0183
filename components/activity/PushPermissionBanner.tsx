import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { useStoredChoice } from "@/hooks/useStoredChoice";
import type { PushPermission } from "@/services/PushGateway";

const BANNER_STATES = ["shown", "dismissed"] as const;

/** Explains, until it is dismissed, that invitations arrive without push notifications. */
export function PushPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { pushGateway } = useServices();
  const [permission, setPermission] = useState<PushPermission>();
  const [state, setState] = useStoredChoice("pushPermissionBanner", BANNER_STATES, "shown");

  useEffect(() => {
    void pushGateway.permission().then(setPermission);
  }, [pushGateway]);

  if (permission !== "denied" || state !== "shown") return null;
  return (
    <Notice
      icon="notifications-off"
      title={t("activity.permission.title")}
      message={t("activity.permission.message")}
      onDismiss={() => setState("dismissed")}
    />
  );
}
