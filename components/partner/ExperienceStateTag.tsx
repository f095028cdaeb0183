import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DashboardExperience } from "@/api/generated/model";
import { Tag } from "@/components/ui";
import type { Tone } from "@/constants/theme";

const TONES = {
  draft: "neutral",
  published: "success",
  full: "accent",
  closed: "success",
  ended: "neutral",
  completed: "neutral",
  cancelled: "error",
} as const satisfies Record<string, Tone>;

export function ExperienceStateTag({
  experience: { state, hasEnded },
}: {
  experience: DashboardExperience;
}): ReactElement {
  const { t } = useTranslation();
  const name = state === "closed" && hasEnded ? "ended" : state;
  return <Tag label={t(`partner.states.${name}`)} tone={TONES[name]} />;
}
