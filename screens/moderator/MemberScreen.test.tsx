import { screen } from "@testing-library/react-native";

import type { MemberDetail } from "@/api/generated/model";
import {
  getMember,
  listModeratorActions,
  reinstateMember,
} from "@/api/generated/moderation/moderation";
import { buildActionLogEntry, buildMemberDetail } from "@/dev/fakeApi/fixtures/community";
import { buildPage } from "@/dev/fakeApi/fixtures/pages";
import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { MemberScreen } from "@/screens/moderator/MemberScreen";
import { server } from "@/tests/support/fakeServer";
import { fillField, pressButton } from "@/tests/support/interactions";
import { renderScreen } from "@/tests/support/renderScreen";

async function renderMember(overrides: Partial<MemberDetail>) {
  server.setResponse(getMember, buildMemberDetail(overrides));
  server.setResponse(listModeratorActions, buildPage([buildActionLogEntry()]));
  const user = buildUser({ role: "moderator" });
  await renderScreen(MemberScreen, { user, params: { memberId: "2" } });
}

it.each([
  ["creator", null, /requests are withdrawn/],
  ["partner", "owner", /experiences are cancelled/],
  ["partner", "manager", /experiences go ahead/],
] as const)(
  "names the effect of suspending role=%s memberRole=%s",
  async (role, memberRole, text) => {
    await renderMember({ role, memberRole });
    await pressButton("Suspend account");
    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

it("reinstates a suspended member with a reason", async () => {
  server.setResponse(reinstateMember, undefined);
  await renderMember({ status: "suspended", canSuspend: false, canReinstate: true });
  await pressButton("Reinstate account");
  await fillField("Reason", "Appeal accepted.");
  await pressButton("Reinstate");
  await screen.findByText("Account reinstated");
  expect(server.getRequests(reinstateMember)).toMatchObject([
    { body: { reason: "Appeal accepted." } },
  ]);
});

it("shows an applicant's history without an action", async () => {
  await renderMember({ status: "pending", canSuspend: false });
  expect(await screen.findByText("Post removed")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /account/ })).toBeNull();
});
