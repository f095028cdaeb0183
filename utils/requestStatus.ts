import type { AccessRequestState, ExperienceState, OwnRequest } from "@/api/generated/model";

/** A request as its creator reads it: its state, refined by why it ended. */
export type RequestStatus = AccessRequestState | "released" | "expired" | "cancelled";

export function getRequestStatus(
  { state, declineCause }: Pick<OwnRequest, "state" | "declineCause">,
  experienceState: ExperienceState,
): RequestStatus {
  if (experienceState === "cancelled") return "cancelled";
  return declineCause === "released" || declineCause === "expired" ? declineCause : state;
}

/** Return whether requests for an experience in `state` can be made and answered. */
export function isExperienceOpen(state: ExperienceState): boolean {
  return state === "published" || state === "full";
}
