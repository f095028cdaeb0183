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
    <StackScreen title={t("visit.guide.title")}>
      <ScrollBody>
        <BrandCard
          overline={t("visit.guide.overline")}
          title={t("visit.guide.heading")}
          subtitle={t("visit.guide.intro")}
        />
        <Section title={t("visit.guide.partsTitle")}>
          <ListGroup>
            {SUB_SCORES.map(({ name, icon, weight }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`common.score.${name}`)}
                subtitle={t(`visit.guide.parts.${name}`)}
                value={weight}
              />
            ))}
          </ListGroup>
        </Section>
        <Section title={t("visit.guide.safeguardsTitle")}>
          <ListGroup>
            {SAFEGUARDS.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`visit.guide.safeguards.${name}.title`)}
                subtitle={t(`visit.guide.safeguards.${name}.text`)}
              />
            ))}
          </ListGroup>
        </Section>
      </ScrollBody>
    </StackScreen>
  );
}
