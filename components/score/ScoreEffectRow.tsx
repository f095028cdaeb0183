import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ScoreEffect } from "@/api/generated/model";
import { ListRow, type IconName } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";

const EFFECT_ICONS = {
  first: "sparkles",
  raised: "trending-up",
  lowered: "trending-down",
  kept: "remove",
} satisfies Record<string, IconName>;

function getEffectKind({ previousScore, resultingScore }: ScoreEffect): keyof typeof EFFECT_ICONS {
  if (previousScore === null) return "first";
  if (previousScore === resultingScore) return "kept";
  return resultingScore > previousScore ? "raised" : "lowered";
}

/** What one rating did to the overall score. */
export function ScoreEffectRow({ effect }: { effect: ScoreEffect }): ReactElement {
  const { t } = useTranslation();
  const { formatScore } = useFormatters();
  const kind = getEffectKind(effect);
  return (
    <ListRow
      icon={EFFECT_ICONS[kind]}
      title={t(`attendee.rating.effect.${kind}`, {
        from: formatScore(effect.previousScore ?? 0),
        to: formatScore(effect.resultingScore),
      })}
    />
  );
}
