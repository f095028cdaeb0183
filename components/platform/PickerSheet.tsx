import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, View } from "react-native";

import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

interface PickerSheetProps {
  onConfirm: () => void;
  onDismiss: () => void;
}

/** Frame an inline picker. It is a native modal, so that it also opens above a bottom sheet. */
export function PickerSheet({
  onConfirm,
  onDismiss,
  children,
}: PropsWithChildren<PickerSheetProps>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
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
    </Modal>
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
