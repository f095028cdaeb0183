import { TZDate } from "@date-fns/tz";
import { format, isValid, parse } from "date-fns";
import { type ReactElement, useState } from "react";

import { PickerSheet } from "@/components/platform/PickerSheet";
import { radii, spacing } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { DateTimePickerProps } from "@/services/Services";

const INPUT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

/** Replace the native picker with the browser's date or time input. */
export function BrowserDateTimePicker({
  mode,
  value,
  timeZone,
  minimumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const formatInput = (date: Date): string =>
    format(new TZDate(date, timeZone), INPUT_FORMATS[mode]);
  const [text, setText] = useState(formatInput(value));

  function confirmInput(): void {
    const date = new TZDate(value, timeZone);
    const parsed = parse(text, INPUT_FORMATS[mode], date);
    if (!isValid(parsed)) return;
    // Like the native picker, a new date keeps the time of day.
    if (mode === "date") parsed.setHours(date.getHours(), date.getMinutes());
    onConfirm(new Date(parsed));
  }

  return (
    <PickerSheet onConfirm={confirmInput} onDismiss={onDismiss}>
      <input
        type={mode}
        aria-label={mode}
        data-testid="date-time-input"
        value={text}
        min={mode === "date" && minimumDate ? formatInput(minimumDate) : undefined}
        onChange={(event) => setText(event.target.value)}
        style={{
          font: "21px system-ui",
          padding: spacing.md,
          borderRadius: radii.input,
          border: `1px solid ${colors.inputOutline}`,
          colorScheme: isDark ? "dark" : "light",
        }}
      />
    </PickerSheet>
  );
}
