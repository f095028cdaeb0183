import { parseISO } from "date-fns/parseISO";
import { useState, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FieldFrame } from "@/components/ui/form/Field";
import { PickerInput } from "@/components/ui/form/Input";
import {
  useChoiceController,
  type ChoiceFieldProps,
} from "@/components/ui/form/useChoiceController";
import { IconButton } from "@/components/ui/IconButton";
import { useServices } from "@/context/ServicesContext";
import { useFormatters } from "@/hooks/useFormatters";
import { toDateKey, toTimeKey } from "@/utils/dateFormatters";

interface DateTimeFieldProps<TValues extends FieldValues> extends ChoiceFieldProps<TValues> {
  placeholder?: string;
  /** Adds a button that resets the value to `""`. */
  isClearable?: boolean;
}

interface WallClockFieldProps<TValues extends FieldValues> extends DateTimeFieldProps<TValues> {
  mode: "date" | "time";
  minimumDate?: Date;
  parseValue: (value: string) => Date;
  serializeDate: (date: Date) => string;
  formatDate: (date: Date) => string;
}

function WallClockField<TValues extends FieldValues>(
  props: WallClockFieldProps<TValues>,
): ReactElement {
  const { t } = useTranslation();
  const {
    label,
    mode,
    minimumDate,
    parseValue,
    serializeDate,
    formatDate,
    isClearable = false,
  } = props;
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useChoiceController(props);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const value: string = field.value ?? "";
  const date = parseValue(value);

  return (
    <FieldFrame {...props} errorMessage={fieldState.error?.message}>
      <PickerInput
        label={label}
        text={value ? formatDate(date) : undefined}
        placeholder={props.placeholder ?? t("common.form.choose")}
        icon={mode === "date" ? "calendar" : "time"}
        isInvalid={fieldState.invalid}
        onPress={() => setIsPickerOpen(true)}
        trailing={
          isClearable &&
          value !== "" && (
            <IconButton
              icon="close-circle"
              variant="plain"
              label={t("common.form.clearField", { label })}
              onPress={() => field.onChange("")}
            />
          )
        }
      />
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          value={date}
          minimumDate={minimumDate}
          onDismiss={() => setIsPickerOpen(false)}
          onConfirm={(pickedDate) => {
            setIsPickerOpen(false);
            field.onChange(serializeDate(pickedDate));
          }}
        />
      )}
    </FieldFrame>
  );
}

/** A calendar day as "yyyy-MM-dd", or `""`. The value has no time zone, and neither has `minimumDate`. */
export function DateField<TValues extends FieldValues>({
  minimumDate,
  ...props
}: DateTimeFieldProps<TValues> & { minimumDate?: string }): ReactElement {
  const { formatDate } = useFormatters();
  return (
    <WallClockField
      {...props}
      mode="date"
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      parseValue={(value) => parseISO(value || minimumDate || toDateKey(new Date()))}
      serializeDate={toDateKey}
      formatDate={formatDate}
    />
  );
}

// A day without a daylight-saving change, so that every wall-clock time exists on it.
const REFERENCE_DAY = "2001-01-01";
const DEFAULT_TIME = "19:00";

/** A wall-clock time as "HH:mm", or `""`. The value has no time zone. */
export function TimeField<TValues extends FieldValues>(
  props: DateTimeFieldProps<TValues>,
): ReactElement {
  return (
    <WallClockField
      {...props}
      mode="time"
      parseValue={(value) => parseISO(`${REFERENCE_DAY}T${value || DEFAULT_TIME}`)}
      serializeDate={toTimeKey}
      formatDate={toTimeKey}
    />
  );
}
