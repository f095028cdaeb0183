import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { FieldFrame, type FieldProps } from "@/components/ui/form/Field";
import { InputBox } from "@/components/ui/form/Input";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { playSelectionHaptic } from "@/utils/haptics";

interface StepperFieldProps<TValues extends FieldValues> extends FieldProps<TValues> {
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
}

/** Minus and plus buttons around a number. */
export function StepperField<TValues extends FieldValues>({
  control,
  name,
  rules,
  min,
  max,
  step = 1,
  formatValue = String,
  ...labelProps
}: StepperFieldProps<TValues>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules });
  const value: number = field.value;
  const { label } = labelProps;

  function changeValue(difference: number): void {
    playSelectionHaptic();
    field.onChange(Math.min(Math.max(value + difference, min), max));
  }

  return (
    <FieldFrame {...labelProps} errorMessage={fieldState.error?.message}>
      <InputBox isInvalid={fieldState.invalid}>
        <IconButton
          icon="remove"
          variant="plain"
          label={t("common.form.decrease", { label })}
          isDisabled={value <= min}
          onPress={() => changeValue(-step)}
        />
        <Text variant="header" align="center" aria-live="polite" style={styles.value}>
          {formatValue(value)}
        </Text>
        <IconButton
          icon="add"
          variant="plain"
          label={t("common.form.increase", { label })}
          isDisabled={value >= max}
          onPress={() => changeValue(step)}
        />
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
