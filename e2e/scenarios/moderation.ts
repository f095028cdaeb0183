import type { Session } from "@/api/generated/model";
import {
  getQueueCounts,
  listModeratorActions,
  searchMembers,
  suspendMember,
} from "@/api/generated/moderation/moderation";
import { listReportedExperiences, listReportedPosts } from "@/api/generated/reports/reports";
import { listQueuedTickets } from "@/api/generated/tickets/tickets";
import {
  buildActionLogEntry,
  buildMemberSummary,
  buildQueueCounts,
  buildQueuedTicket,
  buildReportedExperience,
  buildReportedPost,
} from "@/dev/fakeApi/fixtures/community";
import { buildPage } from "@/dev/fakeApi/fixtures/pages";
import type { AppDriver, RouteName } from "@/e2e/support/AppDriver";
import { MAIN_STATE, scenario } from "@/e2e/support/scenario";
import { logInAs } from "@/e2e/support/seededLogins";
import { authorizeAs, createModerator, uploadPhoto } from "@/tests/arrange/accounts";
import { openTicket } from "@/tests/arrange/community";
import { createVerifiedCreator, createVerifiedPartner } from "@/tests/arrange/members";

const COUNTS = buildQueueCounts({ verifications: 4, posts: 2, experiences: 1, tickets: 2 });
const PARTNER = buildMemberSummary({
  id: "3",
  role: "partner",
  name: "Casa Lumen",
  email: "rezervari.casa.lumen@example.com",
});

async function openAsModerator(app: AppDriver, name: RouteName, params?: object) {
  await app.setResponse(getQueueCounts, COUNTS);
  await app.open(await logInAs("moderator"));
  await app.openRoute(name, params);
}

async function openTab(app: AppDriver, screen: string) {
  await openAsModerator(app, "ModeratorTabs", { screen });
}

async function openReportedPosts(app: AppDriver) {
  const items = [
    buildReportedPost({ text: "10,000 followers in a week, guaranteed. The link is in my bio." }),
    buildReportedPost({ id: "11", isHidden: false, reports: buildReportedExperience().reports }),
  ];
  await app.setResponse(listReportedPosts, buildPage(items));
  await openTab(app, "Reports");
  await app.expectText("10,000 followers");
}

async function openMember(app: AppDriver, { user }: Session) {
  await openAsModerator(app, "Member", { memberId: user.id });
  await app.expectText(user.email);
}

scenario("reported posts", MAIN_STATE, async ({ app }) => {
  await openReportedPosts(app);
});

scenario("reported posts empty", async ({ app }) => {
  await app.setResponse(listReportedPosts, buildPage([]));
  await openTab(app, "Reports");
  await app.expectText("Nothing to review");
});

scenario("post removal", async ({ app }) => {
  await openReportedPosts(app);
  await app.pressControl(app.t("moderation.reports.remove"));
  await app.expectText(app.t("moderation.reports.posts.removeTitle"));
});

scenario("reported experiences", MAIN_STATE, async ({ app }) => {
  const cover = await uploadPhoto(await createModerator(), "dev/artwork/covers/nightlife-1.jpg");
  const items = [buildReportedExperience({ cover })];
  await app.setResponse(listReportedExperiences, buildPage(items));
  await openTab(app, "Reports");
  await app.pressControl(app.t("moderation.reports.queues.experiences"));
  await app.expectText("Rooftop launch night");
});

scenario("ticket queue", MAIN_STATE, async ({ app }) => {
  const items = [
    buildQueuedTicket(),
    buildQueuedTicket({ id: "31", author: PARTNER, subject: "Can we host in a second city?" }),
  ];
  await app.setResponse(listQueuedTickets, buildPage(items));
  await openTab(app, "Tickets");
  await app.expectText("Casa Lumen");
});

scenario("ticket review", MAIN_STATE, async ({ app }) => {
  const message = { subject: "I moved to Iași", body: "How do I get invitations there?" };
  const ticket = await openTicket(await createVerifiedCreator(), message);
  await openAsModerator(app, "TicketReview", { ticketId: ticket.id });
  await app.expectText(app.t("moderation.tickets.sendAnswer"));
});

scenario("ticket answered", async ({ app }) => {
  const message = { subject: "A second city", body: "Can we host a dinner in Brașov?" };
  const ticket = await openTicket(await createVerifiedPartner(), message);
  await openAsModerator(app, "TicketReview", { ticketId: ticket.id });
  await app.fillField("Your answer", "Yes. Choose the city in the editor and add an address.");
  await app.pressControl("Send answer");
  await app.expectText("Close ticket");
});

scenario("account", MAIN_STATE, async ({ app }) => {
  await openTab(app, "Account");
  await app.expectText(app.t("moderation.account.waiting", { count: 9 }));
});

scenario("member search", MAIN_STATE, async ({ app }) => {
  const items = [
    buildMemberSummary(),
    PARTNER,
    buildMemberSummary({ id: "4", name: "Alexandra-Maria Constantinescu", status: "suspended" }),
    buildMemberSummary({ id: "5", name: null, status: "pending" }),
  ];
  await app.setResponse(searchMembers, buildPage(items));
  await openAsModerator(app, "MemberSearch");
  await app.expectText("Casa Lumen");
});

scenario("suspended member", MAIN_STATE, async ({ app }) => {
  const creator = await createVerifiedCreator();
  const body = { reason: "Three no-shows in a month." };
  await suspendMember(creator.user.id, body, authorizeAs(await createModerator()));
  await openMember(app, creator);
});

scenario("suspension", async ({ app }) => {
  await openMember(app, await createVerifiedPartner());
  await app.pressControl("Suspend account");
  await app.expectText("Suspend Casa Lumen?");
});

scenario("action log", MAIN_STATE, async ({ app }) => {
  const items = [
    buildActionLogEntry(),
    buildActionLogEntry({
      id: "41",
      kind: "remove_experience",
      member: PARTNER,
      experienceTitle: "Rooftop launch night",
      reason: "The description offers money for a reel.",
    }),
    buildActionLogEntry({ id: "42", kind: "approve_application", reason: null }),
  ];
  await app.setResponse(listModeratorActions, buildPage(items));
  await openAsModerator(app, "ActionLog");
  await app.expectText("Rooftop launch night");
});
