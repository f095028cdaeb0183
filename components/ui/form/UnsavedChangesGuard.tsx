import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { DiscardChangesSheet } from "@/components/ui/form/DiscardChangesSheet";

/** Asks before the screen is left while `hasUnsavedChanges` is true. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <DiscardChangesSheet
      isOpen={blockedAction !== null}
      onKeepEditing={() => setBlockedAction(null)}
      onDiscard={() => {
        setBlockedAction(null);
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      }}
    />
  );
}
