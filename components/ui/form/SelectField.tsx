import { Picker } from "@react-native-picker/picker";
import { useState, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Button } from "@/components/ui/Button";
import type { Option } from "@/components/ui/Chip";
import { FieldFrame } from "@/components/ui/form/Field";
import { InputBox, PickerInput } from "@/components/ui/form/Input";
import {
  useChoiceController,
  type ChoiceFieldProps,
} from "@/components/ui/form/useChoiceController";
import { Sheet } from "@/components/ui/Sheet";
import { radii, sizes } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";

export interface SelectFieldProps<TValues extends FieldValues> extends ChoiceFieldProps<TValues> {
  options: readonly Option<string>[];
  /** The text of the empty value `""`, such as "All cities". Defaults to "Choose". */
  placeholder?: string;
}

/** The system picker for a string value: a wheel in a sheet on iOS, a dropdown on Android. */
export function SelectField<TValues extends FieldValues>(
  props: SelectFieldProps<TValues>,
): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { label, options, placeholder = t("common.form.choose") } = props;
  const { field, fieldState } = useChoiceController(props);
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const value: string = field.value ?? "";
  const isWheel = Platform.OS === "ios";

  const picker = (
    <Picker
      testID={`picker-${label}`}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(selectedValue) => field.onChange(selectedValue)}
      dropdownIconColor={colors.textSecondary}
      itemStyle={styles.wheelItem}
      style={!isWheel && styles.dropdown}
    >
      <Picker.Item value="" label={placeholder} />
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame {...props} errorMessage={fieldState.error?.message}>
      {isWheel ? (
        <>
          <PickerInput
            label={label}
            text={options.find((option) => option.value === value)?.label}
            placeholder={placeholder}
            icon="chevron-down"
            isInvalid={fieldState.invalid}
            onPress={() => setIsWheelOpen(true)}
          />
          <Sheet
            isOpen={isWheelOpen}
            onClose={() => setIsWheelOpen(false)}
            title={label}
            isContentDraggable={false}
          >
            {picker}
            <Button label={t("common.actions.done")} onPress={() => setIsWheelOpen(false)} />
          </Sheet>
        </>
      ) : (
        <InputBox isInvalid={fieldState.invalid}>{picker}</InputBox>
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wheelItem: { color: colors.text },
  dropdown: {
    flex: 1,
    minHeight: sizes.input - 2,
    marginRight: 10,
    paddingLeft: 10,
    borderWidth: 0,
    borderRadius: radii.input,
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.transparent,
  },
}));
