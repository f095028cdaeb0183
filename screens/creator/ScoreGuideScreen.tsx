import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BrandCard, ListGroup, ListRow, ScrollBody, Section, StackScreen } from "@/components/ui";

const SUB_SCORES = [
  { name: "punctuality", icon: "time", weight: "30%" },
  { name: "presence", icon: "location", weight: "30%" },
  { name: "content", icon: "images", weight: "40%" },
] as const;

const SAFEGUARDS = [
  { name: "opinion", icon: "chatbubble-ellipses" },
  { name: "silence", icon: "shield-checkmark" },
  { name: "appeal", icon: "flag" },
] as const;

export function ScoreGuideScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("attendee.guide.title")}>
      <ScrollBody>
        <BrandCard
          overline={t("attendee.guide.overline")}
          title={t("attendee.guide.heading")}
          subtitle={t("attendee.guide.intro")}
        />
        <Section title={t("attendee.guide.partsTitle")}>
          <ListGroup>
            {SUB_SCORES.map(({ name, icon, weight }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`common.score.${name}`)}
                subtitle={t(`attendee.guide.parts.${name}`)}
                value={weight}
              />
            ))}
          </ListGroup>
        </Section>
        <Section title={t("attendee.guide.safeguardsTitle")}>
          <ListGroup>
            {SAFEGUARDS.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`attendee.guide.safeguards.${name}.title`)}
                subtitle={t(`attendee.guide.safeguards.${name}.text`)}
              />
            ))}
          </ListGroup>
        </Section>
      </ScrollBody>
    </StackScreen>
  );
}
