import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useGetScore } from "@/api/generated/scores/scores";
import { ScoreSummary } from "@/components/score/ScoreSummary";
import { QueryView, Skeleton, SkeletonBlock } from "@/components/ui";
import { radii } from "@/constants/theme";

/** The signed-in creator's score. */
export function ScoreCard(): ReactElement {
  const { t } = useTranslation();
  const score = useGetScore();
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={144} radius={radii.card} />
    </Skeleton>
  );
  return (
    <QueryView query={score} layout="inline" skeleton={skeleton}>
      {({ values, ratedCount }) => (
        <ScoreSummary
          values={values}
          caption={t("common.ratedCount", { count: ratedCount })}
          unratedMessage={t("attendee.score.firstRating")}
        />
      )}
    </QueryView>
  );
}
