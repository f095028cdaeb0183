import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Input } from "@/components/ui/form/Input";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
}

export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" size={18} color="textSecondary" />}
      trailing={
        value !== "" && (
          <IconButton
            icon="close-circle"
            variant="plain"
            label={t("common.form.clearSearch")}
            onPress={() => onChangeText("")}
          />
        )
      }
    />
  );
}
