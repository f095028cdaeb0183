import { getTicket, listTickets } from "@/api/generated/tickets/tickets";
import { buildTicket, TICKET_ANSWER } from "@/dev/fakeApi/fixtures/community";
import { buildPage } from "@/dev/fakeApi/fixtures/pages";
import type { AppDriver, RouteName } from "@/e2e/support/AppDriver";
import { MAIN_STATE, scenario } from "@/e2e/support/scenario";
import { createPendingCreator } from "@/tests/arrange/members";

async function openAsApplicant(app: AppDriver, name: RouteName, params?: object) {
  await app.open(await createPendingCreator());
  await app.openRoute(name, params);
}

scenario("guidelines", MAIN_STATE, async ({ app }) => {
  await openAsApplicant(app, "Guidelines");
  await app.expectText(app.t("help.guidelines.headline"));
});

scenario("questions", MAIN_STATE, async ({ app }) => {
  await openAsApplicant(app, "HelpCenter");
  await app.pressControl(app.t("help.faq.confirmation.question"));
});

scenario("questions without a match", async ({ app }) => {
  await openAsApplicant(app, "HelpCenter");
  await app.page.getByRole("searchbox").fill("parking");
  await app.expectText("No matches");
});

scenario("tickets", MAIN_STATE, async ({ app }) => {
  const items = [
    buildTicket({ id: "2", subject: "The venue was closed when I arrived" }),
    buildTicket(TICKET_ANSWER),
  ];
  await app.setResponse(listTickets, buildPage(items));
  await openAsApplicant(app, "HelpCenter");
  await app.pressControl(app.t("help.sections.tickets"));
});

scenario("tickets empty", async ({ app }) => {
  await openAsApplicant(app, "HelpCenter");
  await app.pressControl("My tickets");
  await app.expectText("No tickets yet");
});

scenario("ticket form with errors", MAIN_STATE, async ({ app }) => {
  await openAsApplicant(app, "NewTicket");
  await app.pressControl(app.t("help.newTicket.submit"));
  await app.expectText(app.t("errors.required"));
});

scenario("ticket sent", async ({ app }) => {
  await openAsApplicant(app, "NewTicket");
  await app.fillField("Subject", "How long does verification take?");
  await app.fillField("Message", "I put the code in my bio on Friday.");
  await app.pressControl("Send message");
  await app.expectText("Waiting for an answer");
});

scenario("ticket answered", MAIN_STATE, async ({ app }) => {
  await app.setResponse(getTicket, buildTicket(TICKET_ANSWER));
  await openAsApplicant(app, "Ticket", { ticketId: "30" });
  await app.expectText(TICKET_ANSWER.answer);
});
