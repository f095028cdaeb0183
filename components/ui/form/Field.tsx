import { useEffect, type ReactElement, type ReactNode } from "react";
import type { Control, FieldPath, FieldValues, UseControllerProps } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Column, Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/context/ServicesContext";

interface FieldLabelProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

/** What every form field takes. Each field subscribes to its own value only. */
export interface FieldProps<TValues extends FieldValues> extends FieldLabelProps {
  control: Control<TValues>;
  name: FieldPath<TValues>;
  rules?: UseControllerProps<TValues>["rules"];
}

interface FieldErrorProps {
  message: string | undefined;
  /** Precedes `message` in the announcement. */
  fieldLabel?: string;
  isCentered?: boolean;
}

/** An error message with its icon, announced when it appears. Renders nothing without `message`. */
export function FieldError({
  message,
  fieldLabel,
  isCentered = false,
}: FieldErrorProps): ReactElement | null {
  const { screenReader } = useServices();

  // Neither iOS nor Android announces `role="alert"` by itself.
  useEffect(() => {
    if (message) screenReader.announce(fieldLabel ? `${fieldLabel}: ${message}` : message);
  }, [message, fieldLabel, screenReader]);

  if (!message) {
    return null;
  }
  return (
    <Row
      gap="xs"
      align="flex-start"
      justify={isCentered ? "center" : "flex-start"}
      role="alert"
      style={styles.shrinking}
    >
      <Icon name="alert-circle" size={17} color="error" />
      <Text variant="metadata" color="error" style={styles.shrinking}>
        {message}
      </Text>
    </Row>
  );
}

interface FieldFrameProps extends FieldLabelProps {
  errorMessage?: string;
  /** Text at the end of the label's line, such as a character count. */
  counter?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  isOptional = false,
  errorMessage,
  counter,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant="overline" style={styles.shrinking}>
          {isOptional ? t("common.form.optionalLabel", { label }) : label}
        </Text>
        {counter ? <Text variant="metadata">{counter}</Text> : null}
      </Row>
      {children}
      <FieldError message={errorMessage} fieldLabel={label} />
      {hint && !errorMessage ? <Text variant="metadata">{hint}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
