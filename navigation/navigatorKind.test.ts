import { buildUser } from "@/dev/fakeApi/fixtures/users";
import { getNavigatorKind } from "@/navigation/navigatorKind";

it("mounts the signed-out navigator without a user", () => {
  expect(getNavigatorKind(null)).toBe("signedOut");
});

it.each([
  [{ status: "pending" }, "unverified"],
  [{ status: "rejected" }, "unverified"],
  [{ role: "partner", memberRole: "door_staff", status: "suspended" }, "unverified"],
  [{ role: "creator" }, "creator"],
  [{ role: "partner", memberRole: "manager" }, "partner"],
  [{ role: "partner", memberRole: "door_staff" }, "doorStaff"],
  [{ role: "moderator" }, "moderator"],
] as const)("for %j mounts the %s navigator", (overrides, expected) => {
  expect(getNavigatorKind(buildUser(overrides))).toBe(expected);
});
