import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";

import { PickerSheet } from "@/components/platform/PickerSheet";
import { useLanguage } from "@/hooks/useLanguage";
import { useTheme } from "@/hooks/useTheme";
import type { DateTimePickerProps } from "@/services/Services";

// The app shows 24-hour times and starts the week on Monday, as these locales do.
const IOS_LOCALES = { en: "en-GB", ro: "ro-RO" };
const MONDAY = 1;

function AndroidDialog(props: DateTimePickerProps): null {
  const { mode, value, timeZone, minimumDate } = props;
  const confirmValue = useEffectEvent(props.onConfirm);
  const dismissPicker = useEffectEvent(props.onDismiss);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      timeZoneName: timeZone,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => confirmValue(date),
      onDismiss: () => dismissPicker(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosSheet(props: DateTimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const language = useLanguage();
  const [selection, setSelection] = useState(props.value);

  return (
    <PickerSheet onConfirm={() => props.onConfirm(selection)} onDismiss={props.onDismiss}>
      <DateTimePicker
        testID="date-time-picker"
        mode={props.mode}
        display={props.mode === "date" ? "inline" : "spinner"}
        value={selection}
        minimumDate={props.minimumDate}
        timeZoneName={props.timeZone}
        locale={IOS_LOCALES[language]}
        themeVariant={isDark ? "dark" : "light"}
        accentColor={colors.accent}
        onValueChange={(_event, date) => setSelection(date)}
      />
    </PickerSheet>
  );
}

export const NativeDateTimePicker = Platform.OS === "android" ? AndroidDialog : IosSheet;
