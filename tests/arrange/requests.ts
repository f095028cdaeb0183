import type { Session } from "@/api/generated/model";
import { confirmRequest, requestAccess } from "@/api/generated/requests/requests";
import { authorizeAs } from "@/tests/arrange/accounts";

/** Request access as `creator`, whose feed must hold the experience, and confirm as `partner`. */
export async function createConfirmedRequest(
  partner: Session,
  creator: Session,
  experienceId: string,
) {
  const request = await requestAccess(experienceId, authorizeAs(creator));
  return confirmRequest(request.id, authorizeAs(partner));
}
