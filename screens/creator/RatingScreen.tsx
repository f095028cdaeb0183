import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RatingDetail } from "@/api/generated/model";
import { useGetRating } from "@/api/generated/scores/scores";
import { AppealOutcome } from "@/components/appeals/AppealOutcome";
import { RejectionNotice } from "@/components/deliverables/RejectionNotice";
import { RatingFacts } from "@/components/score/RatingFacts";
import { ScoreEffectRow } from "@/components/score/ScoreEffectRow";
import { ScoreSummary } from "@/components/score/ScoreSummary";
import {
  ActionBar,
  Button,
  Card,
  ExperienceRow,
  ListGroup,
  QueryView,
  Section,
  StackScreen,
  Text,
} from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { useScheduledRefetch } from "@/hooks/useScheduledRefetch";
import type { RootScreenProps } from "@/navigation/types";

function RatingContent({ rating }: { rating: RatingDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const guideAction = {
    label: t("attendee.guide.title"),
    onPress: () => navigation.navigate("ScoreGuide"),
  };
  return (
    <>
      <ExperienceRow
        image={rating.cover}
        overline={formatDateTime(rating.startAt, rating.timeZone)}
        title={rating.title}
        metadata={[rating.partnerName]}
      />
      {rating.appealState && (
        <AppealOutcome state={rating.appealState} reason={rating.decisionReason} />
      )}
      {rating.appealState !== "removed" && (
        <ScoreSummary
          values={rating.values}
          caption={t("attendee.rating.caption")}
          unratedMessage={t("attendee.rating.unrated")}
        />
      )}
      {rating.effect && (
        <ListGroup>
          <ScoreEffectRow effect={rating.effect} />
        </ListGroup>
      )}
      <Section title={t("attendee.rating.details")} action={guideAction}>
        <RatingFacts
          rating={rating}
          onOpenDeliverable={() => navigation.navigate("Deliverables", { requestId: rating.id })}
        />
        <RejectionNotice deliverable={rating.deliverable} />
      </Section>
      {rating.appealMessage && (
        <Section title={t("appeals.form.yours")}>
          <Card>
            <Text>{rating.appealMessage}</Text>
          </Card>
        </Section>
      )}
    </>
  );
}

export function RatingScreen({ navigation, route }: RootScreenProps<"Rating">): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const query = useGetRating(route.params.requestId);
  useScheduledRefetch(query);
  const rating = query.data;

  return (
    <StackScreen title={t("attendee.rating.title")}>
      <QueryView query={query}>{(data) => <RatingContent rating={data} />}</QueryView>
      {rating?.canAppeal && rating.appealDeadline && (
        <ActionBar>
          <Text variant="metadata" align="center">
            {t("appeals.form.deadline", {
              deadline: formatDateTime(rating.appealDeadline, rating.timeZone),
            })}
          </Text>
          <Button
            label={t("appeals.form.title")}
            variant="outline"
            onPress={() => navigation.navigate("NewAppeal", route.params)}
          />
        </ActionBar>
      )}
    </StackScreen>
  );
}
