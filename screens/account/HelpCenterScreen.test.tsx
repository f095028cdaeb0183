import { screen } from "@testing-library/react-native";

import { listTickets } from "@/api/generated/tickets/tickets";
import { buildTicket, TICKET_ANSWER } from "@/dev/fakeApi/fixtures/community";
import { buildPage } from "@/dev/fakeApi/fixtures/pages";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { HelpCenterScreen } from "@/screens/account/HelpCenterScreen";
import { server } from "@/tests/support/fakeServer";
import { fillField, pressButton, selectRadio } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

const CREATOR_QUESTION = "How do I get invitations?";

beforeEach(() => {
  server.setResponse(listTickets, buildPage([buildTicket(TICKET_ANSWER)]));
});

it("shows only the questions of the user's role", async () => {
  await renderScreen(HelpCenterScreen, { user: buildUser({ role: "partner" }) });
  expect(screen.getByText("Who sees my experience?")).toBeOnTheScreen();
  expect(screen.queryByText(CREATOR_QUESTION)).toBeNull();
});

it("finds a question by a word of its answer and expands it", async () => {
  await renderScreen(HelpCenterScreen);
  await fillField("Search for an answer", "SCREENSHOTS");
  await pressButton(/What do I send after a visit/);
  expect(screen.getByText(/within 48 hours of the end/)).toBeOnTheScreen();
  expect(screen.queryByText(CREATOR_QUESTION)).toBeNull();
});

it("clears a search that matches nothing", async () => {
  await renderScreen(HelpCenterScreen);
  await fillField("Search for an answer", "parking");
  await pressButton("Clear filters");
  expect(screen.getByText(CREATOR_QUESTION)).toBeOnTheScreen();
});

it("lists the user's tickets with their answers", async () => {
  const { onNavigate } = await renderScreen(HelpCenterScreen);
  await selectRadio("My tickets");
  await pressButton(/Add the city in Profile/);
  expect(onNavigate).toHaveBeenCalledWith("Ticket", { ticketId: "30" });
});
