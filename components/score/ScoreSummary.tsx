import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import type { ScoreValues } from "@/api/generated/model";
import { Card, Column, Icon, Row, ScoreBars, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { useTheme } from "@/hooks/useTheme";

const MAX_SCORE = 5;
const RING_SIZE = 112;
const RING_STROKE_WIDTH = 6;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = (RING_SIZE - RING_STROKE_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function ScoreRing({ score }: { score: number }): ReactElement {
  const { colors } = useTheme();
  const circle = {
    cx: RING_CENTER,
    cy: RING_CENTER,
    r: RING_RADIUS,
    strokeWidth: RING_STROKE_WIDTH,
    fill: "none",
  };
  return (
    <View aria-hidden style={styles.ringArc}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...circle} stroke={colors.brandTrack} />
        <Circle
          {...circle}
          stroke={colors.primary}
          strokeDasharray={[(RING_LENGTH * score) / MAX_SCORE, RING_LENGTH]}
        />
      </Svg>
    </View>
  );
}

interface ScoreSummaryProps {
  values: ScoreValues | null;
  /** Shown inside the ring, under the score. */
  caption: string;
  /** Explains the absence of `values`. */
  unratedMessage: string;
}

/** A score in a ring, beside its three sub-scores. */
export function ScoreSummary({ values, caption, unratedMessage }: ScoreSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatScore } = useFormatters();
  return (
    <Card variant="brand">
      <Row gap="lg">
        <Column accessible gap="none" align="center" justify="center" style={styles.ring}>
          <ScoreRing score={values?.score ?? 0} />
          {values ? (
            <>
              <Text variant="hero" color="onBrand" maxFontSizeMultiplier={1}>
                {formatScore(values.score)}
              </Text>
              <Text variant="metadata" color="onBrandSecondary" maxFontSizeMultiplier={1}>
                {caption}
              </Text>
            </>
          ) : (
            <Icon name="star" size={34} color="primary" />
          )}
        </Column>
        <Column gap="xs" isFlexible>
          {values ? (
            <ScoreBars scores={values} layout="column" isOnBrand />
          ) : (
            <>
              <Text variant="title" color="onBrand">
                {t("common.score.notRated")}
              </Text>
              <Text variant="metadata" color="onBrandSecondary">
                {unratedMessage}
              </Text>
            </>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE },
  // A circle's stroke starts at three o'clock.
  ringArc: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
