import { createContext } from "react";

/** Whether the enclosing screen is the visible one. It is true outside every screen. */
export const ScreenFocusContext = createContext(true);
