import { screen, userEvent } from "@testing-library/react-native";

import { listVerifications } from "@/api/generated/verification/verification";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import {
  buildVerificationPage,
  buildVerificationSummary,
} from "@/dev/fakeApi/fixtures/verifications";
import { VerificationQueueScreen } from "@/screens/moderator/VerificationQueueScreen";
import { server } from "@/tests/support/fakeServer";
import { pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

function renderQueue() {
  return renderScreen(VerificationQueueScreen, { user: buildUser({ role: "moderator" }) });
}

it("shows the count of each kind of submission", async () => {
  server.setResponse(
    listVerifications,
    buildVerificationPage({ applicationCount: 3, profileChangeCount: 1 }),
  );
  await renderQueue();
  expect(await screen.findByRole("radio", { name: "Applications 3" })).toBeChecked();
  expect(screen.getByRole("radio", { name: "Changes 1" })).not.toBeChecked();
});

it("opens the review of a pressed row", async () => {
  const items = [buildVerificationSummary({ id: "7" })];
  server.setResponse(listVerifications, buildVerificationPage({ items }));
  const { onNavigate } = await renderQueue();
  await userEvent.press(await screen.findByText("Ana Pop"));
  expect(onNavigate).toHaveBeenCalledWith("VerificationReview", { verificationId: "7" });
});

it("flags a duplicate handle", async () => {
  const items = [buildVerificationSummary({ hasDuplicateHandle: true })];
  server.setResponse(listVerifications, buildVerificationPage({ items }));
  await renderQueue();
  expect(await screen.findByText("Handle already in use")).toBeOnTheScreen();
});

it("leads from an empty queue to the kind that has submissions", async () => {
  server.setResponse(listVerifications, ({ query }) =>
    buildVerificationPage({
      items: query.kind === "profile_change" ? [buildVerificationSummary()] : [],
      profileChangeCount: 1,
    }),
  );
  await renderQueue();
  await pressButton("See changes");
  expect(await screen.findByText("Ana Pop")).toBeOnTheScreen();
});

it("loads the queue on retry after a server error", async () => {
  server.setFailure(listVerifications, { status: 500 });
  await renderQueue();
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  server.setResponse(listVerifications, buildVerificationPage());
  await userEvent.press(retryButton);
  expect(await screen.findByText("All caught up")).toBeOnTheScreen();
});
