import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ProgressBar, Row, Text, Touchable } from "@/components/ui";
import { sizes, spacing } from "@/constants/theme";
import { EDITOR_STEPS, type EditorStep } from "@/utils/experienceForm";

interface StepTabsProps {
  step: EditorStep;
  onChange: (step: EditorStep) => void;
}

/** The editor's progress. Each segment opens its step. */
export function StepTabs({ step, onChange }: StepTabsProps): ReactElement {
  const { t } = useTranslation();
  const currentIndex = EDITOR_STEPS.indexOf(step);
  return (
    <Row gap="sm" align="flex-start" role="tablist" style={styles.tabs}>
      {EDITOR_STEPS.map((name, index) => (
        <Touchable
          key={name}
          role="tab"
          aria-selected={name === step}
          onPress={() => onChange(name)}
          style={styles.tab}
        >
          <ProgressBar progress={index <= currentIndex ? 1 : 0} />
          <Text variant="metadataStrong" color={name === step ? "text" : "textSecondary"}>
            {t(`partner.editor.steps.${name}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingTop: spacing.xs,
  },
});
