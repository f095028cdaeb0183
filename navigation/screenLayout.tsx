import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement } from "react";

import { ScreenFocusContext } from "@/context/ScreenFocusContext";

function ScreenFocusProvider({ children }: PropsWithChildren): ReactElement {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}

/** The `screenLayout` of every navigator. Queries and overlays pause while their screen is hidden. */
export function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ScreenFocusProvider>{children}</ScreenFocusProvider>;
}
