import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, Touchable } from "@/components/ui";
import { radii, sizes } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

/** The centre button of the partner's tab bar. It opens the editor instead of selecting a tab. */
export function NewExperienceButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      role="tab"
      aria-label={t("common.tabs.newExperience")}
      onPress={() => navigation.navigate("ExperienceEditor")}
      style={styles.button}
    >
      <View style={styles.disc}>
        <Icon name="add" size={26} color="primary" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { flex: 1, alignItems: "center", justifyContent: "center" },
  disc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.brand,
  },
}));
