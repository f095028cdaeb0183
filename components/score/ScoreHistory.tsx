import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RatingSummary } from "@/api/generated/model";
import { useListRatingsInfinite } from "@/api/generated/scores/scores";
import {
  Button,
  Card,
  Column,
  ExperienceRow,
  Icon,
  QueryView,
  Section,
  SkeletonList,
  Text,
} from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { joinMetadata } from "@/utils/text";

function describeRating(t: TFunction, { attendance, deliverable }: RatingSummary): string {
  if (attendance === "no_show") {
    return t("attendee.attendance.no_show");
  }
  const { contentRating, isMissed, state } = deliverable;
  const contentText = isMissed
    ? t("attendee.history.deliverable.missed")
    : contentRating
      ? t("attendee.history.content", { rating: contentRating })
      : t(`attendee.history.deliverable.${state}`);
  return joinMetadata(attendance && t(`attendee.attendance.${attendance}`), contentText);
}

function RatingRow({ rating }: { rating: RatingSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatScore } = useFormatters();
  const navigation = useNavigation();
  const { values, appealState } = rating;
  return (
    <ExperienceRow
      image={rating.cover}
      overline={formatDate(rating.startAt, rating.timeZone)}
      title={rating.title}
      metadata={[
        describeRating(t, rating),
        ...(appealState ? [t(`appeals.states.${appealState}`)] : []),
      ]}
      trailing={
        values && appealState !== "removed" ? (
          <Text variant="title">{formatScore(values.score)}</Text>
        ) : (
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        )
      }
      onPress={() => navigation.navigate("Rating", { requestId: rating.id })}
    />
  );
}

/** The signed-in creator's past experiences with their ratings, as a section of a scrolling body. */
export function ScoreHistory(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ratings = useListRatingsInfinite();
  const guideAction = {
    label: t("attendee.guide.title"),
    onPress: () => navigation.navigate("ScoreGuide"),
  };
  return (
    <Section title={t("attendee.history.title")} action={guideAction}>
      <QueryView query={ratings} layout="inline" skeleton={<SkeletonList count={2} />}>
        {({ pages }) => (
          <Column>
            {pages[0]?.items.length === 0 && (
              <Card>
                <Text color="textSecondary">{t("attendee.history.empty")}</Text>
              </Card>
            )}
            {pages.flatMap((page) =>
              page.items.map((rating) => <RatingRow key={rating.id} rating={rating} />),
            )}
            {ratings.hasNextPage && (
              <Button
                label={t(
                  ratings.isFetchNextPageError
                    ? "common.actions.retry"
                    : "attendee.history.showMore",
                )}
                variant="outline"
                size="medium"
                isBusy={ratings.isFetchingNextPage}
                onPress={() => void ratings.fetchNextPage()}
              />
            )}
          </Column>
        )}
      </QueryView>
    </Section>
  );
}
