import type { ReactElement } from "react";
import { Switch } from "react-native-paper";

import type { Option } from "@/components/ui/Chip";
import { Icon, type IconName } from "@/components/ui/Icon";
import { ListGroup, ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { useTheme } from "@/hooks/useTheme";
import { playSelectionHaptic } from "@/utils/haptics";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon" | "isDisabled"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A list row with a switch at its end. */
export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          aria-label={rowProps.title}
          accessibilityState={{ checked: value }}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          color={colors.onOverlay}
          thumbColor={colors.onOverlay}
          trackColor={{ true: colors.primary, false: colors.inputOutline }}
        />
      }
    />
  );
}

export interface RadioOption<TValue> extends Option<TValue> {
  description?: string;
  icon?: IconName;
}

interface RadioRowsProps<TValue> {
  options: readonly RadioOption<TValue>[];
  value: TValue | null | undefined;
  onChange: (value: TValue) => void;
}

/** A group of rows of which one is selected. */
export function RadioRows<TValue extends string | number>({
  options,
  value,
  onChange,
}: RadioRowsProps<TValue>): ReactElement {
  return (
    <ListGroup>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            trailing={
              <Icon
                name={isSelected ? "checkmark-circle" : "ellipse-outline"}
                size={24}
                color={isSelected ? "accent" : "inputOutline"}
              />
            }
          />
        );
      })}
    </ListGroup>
  );
}
