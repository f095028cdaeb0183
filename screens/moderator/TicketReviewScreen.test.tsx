import { screen, waitFor } from "@testing-library/react-native";

import type { QueuedTicket } from "@/api/generated/model";
import { answerTicket, closeTicket, getQueuedTicket } from "@/api/generated/tickets/tickets";
import { buildQueuedTicket, TICKET_ANSWER } from "@/dev/fakeApi/fixtures/community";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { TicketReviewScreen } from "@/screens/moderator/TicketReviewScreen";
import { server } from "@/tests/support/fakeServer";
import { fillField, pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

async function renderTicket(ticket: QueuedTicket) {
  server.setResponse(getQueuedTicket, ticket);
  const user = buildUser({ role: "moderator" });
  return renderScreen(TicketReviewScreen, { user, params: { ticketId: ticket.id } });
}

it("shows the answer that another moderator sent first", async () => {
  server.setFailure(answerTicket, { status: 422, code: "already_handled" });
  await renderTicket(buildQueuedTicket());
  await fillField("Your answer", "A later answer");
  server.setResponse(getQueuedTicket, buildQueuedTicket(TICKET_ANSWER));
  await pressButton("Send answer");
  expect(await screen.findByText(/This was already decided/)).toBeOnTheScreen();
  expect(await screen.findByText(TICKET_ANSWER.answer)).toBeOnTheScreen();
});

it("asks for a reason to close an unanswered ticket", async () => {
  server.setResponse(closeTicket, undefined);
  await renderTicket(buildQueuedTicket());
  await pressButton("Close without answering");
  await fillField("Reason", "A duplicate.");
  await pressButton("Close ticket");
  await screen.findByText("Ticket closed");
  expect(server.getRequests(closeTicket)).toMatchObject([{ body: { reason: "A duplicate." } }]);
});

it("closes an answered ticket with one tap", async () => {
  server.setResponse(closeTicket, undefined);
  const { hasGoneBack } = await renderTicket(buildQueuedTicket(TICKET_ANSWER));
  await pressButton("Close ticket");
  await waitFor(() => expect(hasGoneBack()).toBe(true));
});
