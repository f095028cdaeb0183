import type { Me } from "@/api/generated/model";

export type NavigatorKind =
  "signedOut" | "unverified" | "creator" | "partner" | "doorStaff" | "moderator";

export function getNavigatorKind(user: Me | null): NavigatorKind {
  if (!user) {
    return "signedOut";
  }
  if (user.status !== "verified") {
    return "unverified";
  }
  return user.memberRole === "door_staff" ? "doorStaff" : user.role;
}
