import { screen, waitFor } from "@testing-library/react-native";

import { fileAppeal } from "@/api/generated/appeals/appeals";
import { NewAppealScreen } from "@/screens/creator/NewAppealScreen";
import { server } from "@/tests/support/fakeServer";
import { fillField, pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

const MESSAGE = "I arrived on time.";

async function sendAppeal() {
  const result = await renderScreen(NewAppealScreen, { params: { requestId: "1" } });
  await fillField("What happened?", MESSAGE);
  await pressButton("Send appeal");
  return result;
}

it("sends the message and goes back", async () => {
  server.setResponse(fileAppeal, undefined);

  const { hasGoneBack } = await sendAppeal();

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(server.getRequests(fileAppeal)).toMatchObject([{ body: { message: MESSAGE } }]);
});

it("keeps the message when the server fails", async () => {
  server.setFailure(fileAppeal);

  await sendAppeal();

  expect(await screen.findByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(screen.getByLabelText("What happened?")).toHaveDisplayValue(MESSAGE);
});
