import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useToast } from "@/context/ToastContext";

/**
 * Show `toastText` and go back once `isSaved` is true. Leaving from an effect lets the form's
 * unsaved-changes guard see the same render first.
 */
export function useCloseAfterSave(isSaved: boolean, toastText: string): void {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const closeScreen = useEffectEvent(() => {
    showToast(toastText, "success");
    if (navigation.canGoBack()) {
      navigation.goBack();
    }
  });

  useEffect(() => {
    if (isSaved) {
      closeScreen();
    }
  }, [isSaved]);
}
