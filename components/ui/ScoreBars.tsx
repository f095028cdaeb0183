import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/ui/Layout";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/hooks/useFormatters";

const SUB_SCORE_NAMES = ["punctuality", "presence", "content"] as const;
const MAX_SCORE = 5;

interface ScoreBarsProps {
  scores: Record<(typeof SUB_SCORE_NAMES)[number], number | null>;
  layout?: "row" | "column";
  isOnBrand?: boolean;
}

/** The three sub-scores as labelled bars. */
export function ScoreBars({
  scores,
  layout = "row",
  isOnBrand = false,
}: ScoreBarsProps): ReactElement {
  const { t } = useTranslation();
  const { formatScore } = useFormatters();
  const bars = SUB_SCORE_NAMES.map((name) => {
    const score = scores[name];
    return (
      <Column key={name} gap="xs" accessible style={layout === "row" && styles.cell}>
        <Row gap="xs" justify="space-between">
          <Text variant="metadata" color={isOnBrand ? "onBrandSecondary" : "textSecondary"}>
            {t(`common.score.${name}`)}
          </Text>
          <Text variant="metadataStrong" color={isOnBrand ? "onBrand" : "text"}>
            {score === null ? "–" : formatScore(score)}
          </Text>
        </Row>
        <ProgressBar progress={(score ?? 0) / MAX_SCORE} isOnBrand={isOnBrand} />
      </Column>
    );
  });
  return layout === "row" ? <Row isWrapping>{bars}</Row> : <Column gap="sm">{bars}</Column>;
}

const styles = StyleSheet.create({ cell: { flexGrow: 1 } });
