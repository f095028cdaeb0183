import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Column, Icon, Row, Text, Touchable } from "@/components/ui";
import { sizes } from "@/constants/theme";
import { playSelectionHaptic } from "@/utils/haptics";

const RATINGS = [1, 2, 3, 4, 5] as const;

interface ContentStarsProps {
  value: number | null;
  /** Without it the stars only display `value`. */
  onChange?: (rating: number) => void;
}

/** A content rating of 1–5 whole stars, with the word for it. */
export function ContentStars({ value, onChange }: ContentStarsProps): ReactElement {
  const { t } = useTranslation();
  const rating = RATINGS.find((item) => item === value);

  function renderStar(starRating: number): ReactElement {
    const isFilled = starRating <= (rating ?? 0);
    const icon = (
      <Icon
        key={starRating}
        name={isFilled ? "star" : "star-outline"}
        size={onChange ? 30 : 20}
        color={isFilled ? "primary" : "inputOutline"}
      />
    );
    if (!onChange) return icon;
    return (
      <Touchable
        key={starRating}
        role="radio"
        aria-checked={starRating === rating}
        aria-label={t("attendance.stars.label", { count: starRating })}
        onPress={() => {
          playSelectionHaptic();
          onChange(starRating);
        }}
        style={styles.star}
      >
        {icon}
      </Touchable>
    );
  }

  return (
    <Row gap="none" justify="space-between" isWrapping>
      <Column gap="none" style={styles.label}>
        <Text variant="link">{t("common.score.content")}</Text>
        <Text variant="metadata">{t(`attendance.stars.words.${rating ?? "none"}`)}</Text>
      </Column>
      <Row gap={onChange ? "none" : "xs"}>{RATINGS.map(renderStar)}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // A fixed width keeps the stars from moving when the word changes.
  label: { flexGrow: 1, flexBasis: 92 },
  star: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
