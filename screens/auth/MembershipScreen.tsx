import type { ReactElement } from "react";

import { useCurrentUser } from "@/context/SessionContext";
import { ApplicationScreen } from "@/screens/auth/ApplicationScreen";
import { MembershipStatusScreen } from "@/screens/auth/MembershipStatusScreen";
import { PartnerOnboardingScreen } from "@/screens/auth/PartnerOnboardingScreen";

/** The home of an account that is not verified: its form until it is submitted, then its status. */
export function MembershipScreen(): ReactElement {
  const { role, status, creator, partner } = useCurrentUser();
  if (status !== "pending" || creator || partner) {
    return <MembershipStatusScreen />;
  }
  return role === "creator" ? <ApplicationScreen /> : <PartnerOnboardingScreen />;
}
