import { getAppeal, listAppeals } from "@/api/generated/appeals/appeals";
import {
  getAttendanceSheet,
  listAttendees,
  listDoorExperiences,
} from "@/api/generated/attendance/attendance";
import { getBrief } from "@/api/generated/briefs/briefs";
import { listAcceptedDeliverables } from "@/api/generated/deliverables/deliverables";
import { listRatings } from "@/api/generated/scores/scores";
import { buildPage } from "@/dev/fakeApi/fixtures/pages";
import type { AppDriver, RouteName } from "@/e2e/support/AppDriver";
import { MAIN_STATE, scenario } from "@/e2e/support/scenario";
import { logInAs } from "@/e2e/support/seededLogins";
import { authorizeAs } from "@/tests/arrange/accounts";

/** The seeded creator is an attendee of each experience that these scenarios open. */
async function findExperienceId(title: string) {
  const options = authorizeAs(await logInAs("creator"));
  const { items } = await listRatings(undefined, options);
  const requestId = items.find((item) => item.title === title)?.id ?? "";
  return (await getBrief(requestId, options)).experienceId;
}

async function openPartnerScreen(app: AppDriver, name: RouteName, title: string) {
  const experienceId = await findExperienceId(title);
  await app.open(await logInAs("partner"));
  await app.openRoute(name, { experienceId });
}

async function openAppeal(app: AppDriver) {
  const session = await logInAs("moderator");
  const { items } = await listAppeals(undefined, authorizeAs(session));
  await app.open(session);
  await app.openRoute("AppealReview", { requestId: items[0]?.id });
}

scenario("door", MAIN_STATE, async ({ app }) => {
  await app.open(await logInAs("doorStaff"));
  await app.expectText("Candlelight supper");
});

scenario("door empty", async ({ app }) => {
  await app.setResponse(listDoorExperiences, { items: [] });
  await app.open(await logInAs("doorStaff"));
  await app.expectText("Nothing on today");
});

scenario("attendee list", MAIN_STATE, async ({ app }) => {
  await openPartnerScreen(app, "AttendeeList", "Candlelight supper");
  await app.expectText(app.t("attendance.notices.cannot_attend"));
});

scenario("attendee list offline", async ({ app }) => {
  await openPartnerScreen(app, "AttendeeList", "Candlelight supper");
  await app.expectText("Mara D.");
  await app.goOffline();
  await app.expectText(app.t("common.offlineBanner"));
});

scenario("attendee list error", async ({ app }) => {
  await app.setFailure(listAttendees);
  await openPartnerScreen(app, "AttendeeList", "Candlelight supper");
  await app.expectText("Couldn't load this");
});

scenario("attendee list before the day", async ({ app }) => {
  const experienceId = await findExperienceId("Candlelight supper");
  const list = await listAttendees(experienceId, authorizeAs(await logInAs("partner")));
  const items = list.items.map((item) => ({
    ...item,
    checkInAt: null,
    attendance: null,
    canChangePresence: false,
    canRelease: item.notice === "cannot_attend",
  }));
  await app.setResponse(listAttendees, { ...list, hasStarted: false, arrivedCount: 0, items });
  await openPartnerScreen(app, "AttendeeList", "Candlelight supper");
  await app.expectText("Release the spot");
});

scenario("attendance", MAIN_STATE, async ({ app }) => {
  await openPartnerScreen(app, "Attendance", "Chef's counter");
  await app.page
    .getByRole("radio", { name: app.t("attendance.stars.label", { count: 4 }) })
    .first()
    .click();
});

scenario("attendance unmarked", async ({ app }) => {
  await openPartnerScreen(app, "Attendance", "Candlelight supper");
  await app.expectText(/still needs? a mark/);
});

scenario("attendance rejection", async ({ app }) => {
  await openPartnerScreen(app, "Attendance", "Chef's counter");
  await app.pressControl("2 stars");
  await app.pressControl("Reject proof from");
  await app.expectText("What's wrong with it?");
});

scenario("attendance Story viewer", async ({ app }) => {
  await openPartnerScreen(app, "Attendance", "Chef's counter");
  await app.pressControl("Open photo 2");
  await app.expectText(/2 of \d/);
});

scenario("attendance completed", async ({ app }) => {
  await openPartnerScreen(app, "Attendance", "Sunday family lunch");
  await app.expectText("Attendance submitted");
});

scenario("attendance error", async ({ app }) => {
  await app.setFailure(getAttendanceSheet);
  await openPartnerScreen(app, "Attendance", "Chef's counter");
  await app.expectText("Couldn't load this");
});

scenario("accepted deliverables", MAIN_STATE, async ({ app }) => {
  await app.open(await logInAs("partner"));
  await app.openRoute("PartnerTabs", { screen: "AcceptedDeliverables" });
  await app.expectText(app.t("attendance.acceptedDeliverables.totals.followerCount"));
});

scenario("accepted deliverables empty", async ({ app }) => {
  await app.setResponse(listAcceptedDeliverables, buildPage([]));
  await app.open(await logInAs("partner"));
  await app.openRoute("PartnerTabs", { screen: "AcceptedDeliverables" });
  await app.expectText("No proof yet");
});

scenario("appeal queue", async ({ app }) => {
  await app.open(await logInAs("moderator"));
  await app.openRoute("ModeratorTabs", { screen: "Reports" });
  await app.pressControl("Appeals");
  await app.expectText(/Appealed/);
});

scenario("appeal review", MAIN_STATE, async ({ app }) => {
  await openAppeal(app);
  await app.expectText(app.t("appeals.review.rating"));
});

scenario("appeal correction", async ({ app }) => {
  await openAppeal(app);
  await app.pressControl("Correct");
  await app.fillField("Reason", "The hashtag is in the second Story.");
});

scenario("appeal decided", async ({ app }) => {
  const options = authorizeAs(await logInAs("moderator"));
  const { items } = await listAppeals(undefined, options);
  const appeal = await getAppeal(items[0]?.id ?? "", options);
  const decisionReason = "None of the Stories has the hashtag.";
  await app.setResponse(getAppeal, { ...appeal, state: "upheld", decisionReason });
  await openAppeal(app);
  await app.expectText(decisionReason);
});
