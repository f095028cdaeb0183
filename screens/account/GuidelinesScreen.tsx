import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  BrandCard,
  Card,
  Column,
  IconTile,
  Row,
  ScrollBody,
  Section,
  StackScreen,
  Text,
} from "@/components/ui";

const RULES = [
  { key: "attendance", icon: "time" },
  { key: "honesty", icon: "star" },
  { key: "disclosure", icon: "megaphone" },
  { key: "payment", icon: "gift" },
  { key: "contact", icon: "lock-closed" },
  { key: "respect", icon: "heart" },
] as const;

export function GuidelinesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("help.guidelines.title")}>
      <ScrollBody>
        <BrandCard title={t("help.guidelines.headline")} subtitle={t("help.guidelines.intro")} />
        {RULES.map(({ key, icon }) => (
          <Card key={key}>
            <Row align="flex-start">
              <IconTile icon={icon} />
              <Column gap="xs" isFlexible>
                <Text variant="titleSmall" role="heading">
                  {t(`help.guidelines.rules.${key}.title`)}
                </Text>
                <Text color="textSecondary">{t(`help.guidelines.rules.${key}.message`)}</Text>
              </Column>
            </Row>
          </Card>
        ))}
        <Section title={t("help.guidelines.enforcement.title")}>
          <Text color="textSecondary">{t("help.guidelines.enforcement.message")}</Text>
        </Section>
      </ScrollBody>
    </StackScreen>
  );
}
