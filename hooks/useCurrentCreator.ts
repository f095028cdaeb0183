import type { OwnCreatorProfile } from "@/api/generated/model";
import { useCurrentUser } from "@/context/SessionContext";

/** Return the user's creator profile. Requires a screen of the verified creator's navigator. */
export function useCurrentCreator(): OwnCreatorProfile {
  const { id, creator } = useCurrentUser();
  if (!creator) {
    throw new Error(`user id=${id} has no creator profile`);
  }
  return creator;
}
