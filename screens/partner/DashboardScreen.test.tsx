import { screen, userEvent } from "@testing-library/react-native";

import { getDashboardSummary, listDashboardExperiences } from "@/api/generated/dashboard/dashboard";
import { buildPage } from "@/dev/fakeApi/fixtures/pages";
import { buildDashboardSummary, buildManagedExperience } from "@/dev/fakeApi/fixtures/partner";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { DashboardScreen } from "@/screens/partner/DashboardScreen";
import { server } from "@/tests/support/fakeServer";
import { pressButton, selectRadio } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

function renderDashboard() {
  return renderScreen(DashboardScreen, { user: buildUser({ role: "partner" }) });
}

beforeEach(() => {
  const draft = buildManagedExperience({ id: "8", state: "draft", title: "" });
  server.setResponse(
    getDashboardSummary,
    buildDashboardSummary({ upcomingCount: 1, draftCount: 1 }),
  );
  server.setResponse(listDashboardExperiences, ({ query }) => ({
    items: [query.group === "drafts" ? draft : buildManagedExperience()],
    nextCursor: null,
  }));
});

it("shows an experience with its counts", async () => {
  await renderDashboard();

  const card = await screen.findByRole("button", { name: /Winter tasting menu/ });

  expect(card).toHaveTextContent(/5Requests6\/8Confirmed0Waitlist0Proof due/);
});

it("opens a published experience", async () => {
  const { onNavigate } = await renderDashboard();

  const card = await screen.findByRole("button", { name: /Winter tasting menu/ });
  await userEvent.press(card);

  expect(onNavigate).toHaveBeenCalledWith("ManageExperience", { experienceId: "7" });
});

it("opens a draft in the editor", async () => {
  const { onNavigate } = await renderDashboard();

  await selectRadio("Drafts 1");
  await userEvent.press(await screen.findByText("Untitled draft"));

  expect(onNavigate).toHaveBeenCalledWith("ExperienceEditor", { experienceId: "8" });
});

it("leads from the unanswered requests to the oldest one's experience", async () => {
  const unansweredRequests = {
    count: 5,
    oldestCreatedAt: "2027-01-10T10:00:00Z",
    experienceId: "9",
    avatars: [],
  };
  server.setResponse(getDashboardSummary, buildDashboardSummary({ unansweredRequests }));
  const { onNavigate } = await renderDashboard();

  await pressButton("Review");

  expect(screen.getByText("5 requests waiting")).toBeOnTheScreen();
  expect(onNavigate).toHaveBeenCalledWith("Requests", { experienceId: "9" });
});

it("offers the editor when the list is empty", async () => {
  server.setResponse(listDashboardExperiences, buildPage([]));
  const { onNavigate } = await renderDashboard();

  await pressButton("Create an experience");

  expect(onNavigate).toHaveBeenCalledWith("ExperienceEditor", undefined);
});

it("shows the list without waiting for the summary", async () => {
  server.holdResponse(getDashboardSummary);
  await renderDashboard();

  expect(await screen.findByText("Winter tasting menu")).toBeOnTheScreen();
});

it("offers a retry when the list fails", async () => {
  server.setFailure(listDashboardExperiences, { status: 500 });
  await renderDashboard();

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});
