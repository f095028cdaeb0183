import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AppealState } from "@/api/generated/model";
import { Notice } from "@/components/ui";
import type { Tone } from "@/constants/theme";

const STATE_TONES: Record<AppealState, Tone> = {
  open: "accent",
  upheld: "neutral",
  corrected: "success",
  removed: "success",
};

interface AppealOutcomeProps {
  state: AppealState;
  /** The moderator's, once there is a decision. */
  reason: string | null;
}

export function AppealOutcome({ state, reason }: AppealOutcomeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      icon="flag"
      tone={STATE_TONES[state]}
      title={t(`appeals.states.${state}`)}
      message={reason ?? t("appeals.waiting")}
    />
  );
}
