import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow, RadioRows, Sheet, type IconName, type Option } from "@/components/ui";
import {
  APPEARANCE_PREFERENCES,
  LANGUAGE_PREFERENCES,
  useDisplayPreferences,
} from "@/context/ThemeContext";

interface ChoiceRowProps<TValue> {
  icon: IconName;
  title: string;
  options: Option<TValue>[];
  value: TValue;
  onChange: (value: TValue) => void;
}

function ChoiceRow<TValue extends string>({
  icon,
  title,
  options,
  value,
  onChange,
}: ChoiceRowProps<TValue>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <RadioRows
          options={options}
          value={value}
          onChange={(chosenValue) => {
            setIsOpen(false);
            onChange(chosenValue);
          }}
        />
      </Sheet>
    </>
  );
}

export function DisplayRows(): ReactElement {
  const { t } = useTranslation();
  const { language, setLanguage, appearance, setAppearance } = useDisplayPreferences();
  return (
    <ListGroup>
      <ChoiceRow
        icon="language"
        title={t("account.display.language")}
        options={LANGUAGE_PREFERENCES.map((value) => ({
          value,
          label: t(`account.display.choices.${value}`),
        }))}
        value={language}
        onChange={setLanguage}
      />
      <ChoiceRow
        icon="contrast"
        title={t("account.display.appearance")}
        options={APPEARANCE_PREFERENCES.map((value) => ({
          value,
          label: t(`account.display.choices.${value}`),
        }))}
        value={appearance}
        onChange={setAppearance}
      />
    </ListGroup>
  );
}
