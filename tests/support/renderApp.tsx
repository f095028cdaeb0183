import { cleanup, render } from "@testing-library/react-native";

import { App } from "@/App";
import { testServices } from "@/tests/support/testServices";

/** Start the whole app on what the device has stored. Calling it again is a cold start. */
export async function renderApp() {
  await cleanup();
  await render(<App services={testServices} />);
}
