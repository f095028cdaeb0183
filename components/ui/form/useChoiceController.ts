import { useController, type FieldValues, type UseControllerReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { FieldProps } from "@/components/ui/form/Field";

export interface ChoiceFieldProps<TValues extends FieldValues> extends FieldProps<TValues> {
  /** Refuses an empty value, an empty array or an unchecked box. */
  isRequired?: boolean;
}

/** Register a field whose value is chosen, not typed. */
export function useChoiceController<TValues extends FieldValues>({
  control,
  name,
  rules,
  isRequired = false,
}: ChoiceFieldProps<TValues>): UseControllerReturn<TValues> {
  const { t } = useTranslation();
  const required = isRequired && t("common.form.choiceRequired");
  return useController({ control, name, rules: { required, ...rules } });
}
