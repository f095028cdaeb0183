import { screen } from "@testing-library/react-native";

import { ReasonSheet } from "@/components/moderation/ReasonSheet";
import { fillField, pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

const REASON = "Three no-shows.";

async function renderReasonSheet() {
  const onClose = jest.fn();
  const decision = {
    title: "Suspend Ana Pop?",
    message: "They lose access at once.",
    confirmLabel: "Suspend",
    successText: "Account suspended",
    sendDecision: jest.fn(),
  };
  await renderScreen(() => <ReasonSheet decision={decision} onClose={onClose} />);
  return onClose;
}

it("closes at once while the reason is unchanged", async () => {
  const onClose = await renderReasonSheet();

  await pressButton("Cancel");

  expect(onClose).toHaveBeenCalled();
});

it("keeps a typed reason after Keep editing", async () => {
  const onClose = await renderReasonSheet();
  await fillField("Reason", REASON);

  await pressButton("Cancel");
  await pressButton("Keep editing");

  expect(await screen.findByLabelText("Reason")).toHaveDisplayValue(REASON);
  expect(onClose).not.toHaveBeenCalled();
});

it("closes with a typed reason after Discard", async () => {
  const onClose = await renderReasonSheet();
  await fillField("Reason", REASON);

  await pressButton("Cancel");
  await pressButton("Discard");

  expect(onClose).toHaveBeenCalled();
});
