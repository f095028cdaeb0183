import type { OwnPartner } from "@/api/generated/model";
import { useCurrentUser } from "@/context/SessionContext";

/** Return the user's venue or brand. Requires a screen of the verified partner's navigator. */
export function useCurrentPartner(): OwnPartner {
  const { id, partner } = useCurrentUser();
  if (!partner) {
    throw new Error(`user id=${id} has no partner`);
  }
  return partner;
}
