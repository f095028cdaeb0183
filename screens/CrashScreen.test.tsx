import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { useState } from "react";

import { Button, Text } from "@/components/ui";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { waitUntilCached } from "@/tests/support/device";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";
import { testServices } from "@/tests/support/testServices";

const renderError = new Error("render failed");

function FailingScreen() {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) throw renderError;
  return (
    <>
      <Text>Working screen</Text>
      <Button label="Fail" onPress={() => setHasFailed(true)} />
    </>
  );
}

beforeEach(async () => {
  await renderScreen(FailingScreen, { user: buildUser({ id: "7", role: "partner" }) });
  await waitUntilCached("/me");
  // React logs each error that a boundary catches.
  const consoleError = jest.mocked(console.error).mockImplementationOnce(() => undefined);
  await pressButton("Fail");
  expect(consoleError.mock.calls).toEqual([expect.arrayContaining([renderError])]);
  consoleError.mockClear();
});

it("reports a render error", () => {
  expect(testServices.crashReporter.recordError).toHaveBeenCalledWith(renderError);
});

it("tags reports with the user's id and role only", () => {
  expect(testServices.crashReporter.setUser).toHaveBeenLastCalledWith({ id: "7", role: "partner" });
});

it("mounts the app again on Restart", async () => {
  await pressButton("Restart Serata");
  expect(await screen.findByText("Working screen")).toBeOnTheScreen();
});

it("discards the persisted cache, which may have caused the error", async () => {
  expect(await AsyncStorage.getItem("queryCache")).toBeNull();
});
