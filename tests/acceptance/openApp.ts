import type { Session } from "@/api/generated/model";
import { saveSession } from "@/api/sessionStore";
import { renderApp } from "@/tests/support/renderApp";
import { cleanup } from "@testing-library/react-native";

/** Cold-start the app on a device that has stored `session`. */
export async function openAppAs(session: Session) {
  await cleanup();
  await saveSession(session);
  await renderApp();
}
