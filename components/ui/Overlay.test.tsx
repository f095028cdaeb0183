import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler, Platform } from "react-native";

import { Button, Sheet } from "@/components/ui";
import { ScreenFocusContext } from "@/context/ScreenFocusContext";
import { useToast } from "@/context/ToastContext";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";
import { testServices } from "@/tests/support/testServices";

const addBackListener = jest.spyOn(BackHandler, "addEventListener");

function NestedSheets() {
  const { showToast } = useToast();
  const [openCount, setOpenCount] = useState(0);
  return (
    <>
      <Button label="Open outer" onPress={() => setOpenCount(1)} />
      <Sheet isOpen={openCount > 0} title="Outer" onClose={() => setOpenCount(0)}>
        <Button label="Open inner" onPress={() => setOpenCount(2)} />
        <Button label="Show toast" onPress={() => showToast("Saved")} />
        <Sheet isOpen={openCount > 1} title="Inner" onClose={() => setOpenCount(1)} />
      </Sheet>
    </>
  );
}

async function openOuterSheet() {
  await renderScreen(NestedSheets);
  await pressButton("Open outer");
  await screen.findByRole("heading", { name: "Outer" });
}

/** Press Android's back button, or make VoiceOver's escape gesture on the overlay `label`. */
async function performSystemBack(label: string) {
  if (Platform.OS === "android") {
    await act(() =>
      addBackListener.mock.lastCall?.[1]({ type: "hardwareBackPress", timeStamp: 0 }),
    );
  } else {
    await fireEvent(screen.getByLabelText(label), "accessibilityEscape");
  }
}

it("hides the screen from screen readers until it closes", async () => {
  await openOuterSheet();
  expect(screen.queryByRole("button", { name: "Open outer" })).toBeNull();

  await pressButton("Close");

  expect(screen.getByRole("button", { name: "Open outer" })).toBeOnTheScreen();
});

it("hides the overlay under it from screen readers", async () => {
  await openOuterSheet();

  await pressButton("Open inner");

  expect(screen.getByRole("heading", { name: "Inner" })).toBeOnTheScreen();
  expect(screen.queryByRole("heading", { name: "Outer" })).toBeNull();
});

it("moves the screen reader's focus when it opens", async () => {
  await openOuterSheet();

  await waitFor(() => expect(testServices.screenReader.moveFocus).toHaveBeenCalledTimes(1));
});

it("closes only the top overlay on the system's back action", async () => {
  await openOuterSheet();
  await pressButton("Open inner");

  await performSystemBack("Inner");

  expect(screen.queryByRole("heading", { name: "Inner" })).toBeNull();
  expect(screen.getByRole("heading", { name: "Outer" })).toBeOnTheScreen();
});

it("leaves a toast reachable and announced", async () => {
  await openOuterSheet();

  await pressButton("Show toast");

  expect(screen.getByRole("alert", { name: "Saved" })).toBeOnTheScreen();
  expect(testServices.screenReader.announce).toHaveBeenCalledWith("Saved");
});

it("stays closed while its screen is hidden", async () => {
  await renderScreen(() => (
    <ScreenFocusContext value={false}>
      <Sheet isOpen title="Outer" onClose={jest.fn()} />
    </ScreenFocusContext>
  ));

  expect(screen.queryByText("Outer")).toBeNull();
});
