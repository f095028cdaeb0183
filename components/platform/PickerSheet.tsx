import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui";
import { Overlay } from "@/components/ui/Overlay";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

interface PickerSheetProps {
  onConfirm: () => void;
  onDismiss: () => void;
}

/** Frame an inline picker. It has no drag gesture, which would compete with the picker's. */
export function PickerSheet({
  onConfirm,
  onDismiss,
  children,
}: PropsWithChildren<PickerSheetProps>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Overlay label={t("common.form.choose")} onClose={onDismiss}>
      <View style={styles.scrim}>
        <Pressable
          role="button"
          aria-label={t("common.actions.cancel")}
          style={styles.backdrop}
          onPress={onDismiss}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View style={styles.picker}>{children}</View>
          <Button label={t("common.actions.done")} onPress={onConfirm} />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1 },
  sheet: {
    gap: spacing.lg,
    padding: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  picker: { alignItems: "center" },
}));
