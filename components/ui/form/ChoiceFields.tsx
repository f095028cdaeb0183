import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Chip, ChipGroup, ChipSelect, type Option } from "@/components/ui/Chip";
import { FieldError, FieldFrame } from "@/components/ui/form/Field";
import {
  useChoiceController,
  type ChoiceFieldProps,
} from "@/components/ui/form/useChoiceController";
import { Icon } from "@/components/ui/Icon";
import { Column } from "@/components/ui/Layout";
import { ListGroup } from "@/components/ui/ListRow";
import { RadioRows, SwitchRow, type RadioOption } from "@/components/ui/SelectionRows";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { sizes, spacing } from "@/constants/theme";

type OptionValue = string | number;

interface OptionsFieldProps<TValues extends FieldValues> extends ChoiceFieldProps<TValues> {
  options: readonly Option<OptionValue>[];
}

/** Chips for one value. */
export function ChipField<TValues extends FieldValues>(
  props: OptionsFieldProps<TValues> & { layout?: "wrap" | "fill" },
): ReactElement {
  const { field, fieldState } = useChoiceController(props);
  return (
    <FieldFrame {...props} errorMessage={fieldState.error?.message}>
      <ChipSelect
        options={props.options}
        value={field.value}
        onChange={field.onChange}
        layout={props.layout ?? "wrap"}
      />
    </FieldFrame>
  );
}

/** Chips for an array of values, kept in the order of `options`. */
export function MultiChipField<TValues extends FieldValues>(
  props: OptionsFieldProps<TValues> & { maxCount?: number; isCompact?: boolean },
): ReactElement {
  const { options, maxCount = options.length } = props;
  const { field, fieldState } = useChoiceController(props);
  const selectedValues: OptionValue[] = field.value;

  function toggleValue(toggledValue: OptionValue): void {
    const values = options.map((option) => option.value);
    field.onChange(
      values.filter((value) => selectedValues.includes(value) !== (value === toggledValue)),
    );
  }

  return (
    <FieldFrame {...props} errorMessage={fieldState.error?.message}>
      <ChipGroup isCompact={props.isCompact}>
        {options.map(({ value, label }) => {
          const isSelected = selectedValues.includes(value);
          return (
            <Chip
              key={value}
              role="checkbox"
              label={label}
              isCompact={props.isCompact}
              isSelected={isSelected}
              isDisabled={!isSelected && selectedValues.length >= maxCount}
              onPress={() => toggleValue(value)}
            />
          );
        })}
      </ChipGroup>
    </FieldFrame>
  );
}

export function RadioField<TValues extends FieldValues>(
  props: ChoiceFieldProps<TValues> & { options: readonly RadioOption<OptionValue>[] },
): ReactElement {
  const { field, fieldState } = useChoiceController(props);
  return (
    <FieldFrame {...props} errorMessage={fieldState.error?.message}>
      <RadioRows options={props.options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

export function SwitchField<TValues extends FieldValues>(
  props: ChoiceFieldProps<TValues>,
): ReactElement {
  const { field, fieldState } = useChoiceController(props);
  return (
    <Column gap="sm">
      <ListGroup>
        <SwitchRow
          title={props.label}
          subtitle={props.hint}
          value={field.value}
          onChange={field.onChange}
        />
      </ListGroup>
      <FieldError message={fieldState.error?.message} fieldLabel={props.label} />
    </Column>
  );
}

export function CheckboxField<TValues extends FieldValues>(
  props: ChoiceFieldProps<TValues>,
): ReactElement {
  const { field, fieldState } = useChoiceController(props);
  const isChecked: boolean = field.value;
  return (
    <Column gap="xs">
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={props.label}
        onPress={() => field.onChange(!isChecked)}
        style={styles.checkbox}
      >
        <Icon
          name={isChecked ? "checkbox" : "square-outline"}
          size={26}
          color={isChecked ? "accent" : "inputOutline"}
        />
        <Column gap="none" isFlexible>
          <Text>{props.label}</Text>
          {props.hint ? <Text variant="metadata">{props.hint}</Text> : null}
        </Column>
      </Touchable>
      <FieldError message={fieldState.error?.message} fieldLabel={props.label} />
    </Column>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
});
