import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";
import type { BasicDayProps } from "react-native-calendars/src/calendar/day/basic";

import { Card, IconButton, Row, Text, Touchable } from "@/components/ui";
import { radii, sizes, spacing } from "@/constants/theme";
import { useFormatters } from "@/hooks/useFormatters";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import { WEEKDAYS } from "@/utils/availability";
import { addMonthsToKey } from "@/utils/monthKeys";

const MONDAY = 1;
const DISC_SIZE = 36;

type DayProps = Pick<BasicDayProps, "state" | "marking" | "onPress"> & { date?: DateData };

function Day({ date, state, marking, onPress }: DayProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const styles = useStyles();
  if (!date) {
    return null;
  }
  const { selected: isSelected = false, marked: isMarked = false } = marking ?? {};
  const dateText = formatLongDate(parseISO(date.dateString));
  return (
    <Touchable
      aria-label={isMarked ? t("attendee.calendar.markedDay", { date: dateText }) : dateText}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress?.(date)}
      style={styles.day}
    >
      <View style={[styles.disc, state === "today" && styles.today, isSelected && styles.selected]}>
        <Text
          variant={isSelected || isMarked ? "bodyStrong" : "body"}
          color={isSelected ? "onPrimary" : "text"}
          maxFontSizeMultiplier={1.3}
        >
          {date.day}
        </Text>
        {isMarked && !isSelected && <View style={styles.dot} />}
      </View>
    </Touchable>
  );
}

/** The library's own weekday names follow a global locale, not the app's language. */
function WeekdayHeader(): ReactElement {
  const { formatWeekdayName } = useFormatters();
  const styles = useStyles();
  return (
    <Row aria-hidden gap="none">
      {WEEKDAYS.map((index) => (
        <Text
          key={index}
          variant="metadata"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.weekday}
        >
          {formatWeekdayName(index)}
        </Text>
      ))}
    </Row>
  );
}

interface MonthCardProps {
  /** "yyyy-MM" */
  month: string;
  /** "yyyy-MM-dd", like each of `markedDates`. */
  selectedDate: string;
  markedDates: readonly string[];
  onChangeMonth: (month: string) => void;
  onSelectDate: (date: string) => void;
}

export function MonthCard({
  month,
  selectedDate,
  markedDates,
  onChangeMonth,
  onSelectDate,
}: MonthCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const markings = Object.fromEntries(
    [selectedDate, ...markedDates].map((date) => [
      date,
      { selected: date === selectedDate, marked: markedDates.includes(date) },
    ]),
  );
  return (
    <Card isPadded={false} style={styles.card}>
      <Row gap="none">
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t("attendee.calendar.previousMonth")}
          onPress={() => onChangeMonth(addMonthsToKey(month, -1))}
        />
        <Text
          variant="header"
          role="heading"
          align="center"
          aria-live="polite"
          style={styles.title}
        >
          {formatMonth(parseISO(month))}
        </Text>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={t("attendee.calendar.nextMonth")}
          onPress={() => onChangeMonth(addMonthsToKey(month, 1))}
        />
      </Row>
      <Calendar
        key={month}
        current={`${month}-01`}
        firstDay={MONDAY}
        hideExtraDays
        markedDates={markings}
        customHeader={WeekdayHeader}
        dayComponent={Day}
        onDayPress={(date) => onSelectDate(date.dateString)}
        theme={{ calendarBackground: colors.transparent, weekVerticalMargin: 0 }}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.xs, paddingBottom: spacing.sm },
  title: { flex: 1, textTransform: "capitalize" },
  weekday: { flex: 1, marginBottom: spacing.xs },
  day: {
    height: sizes.touchTarget,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  today: { borderWidth: 1.5, borderColor: colors.accent },
  selected: { borderWidth: 0, backgroundColor: colors.primary },
  dot: {
    position: "absolute",
    bottom: 2,
    width: 5,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
