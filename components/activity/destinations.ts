import { CommonActions, type NavigationAction } from "@react-navigation/native";

import type { ActivityItem, UserRole } from "@/api/generated/model";
import { KIND_SETTINGS, type Target } from "@/components/activity/kinds";
import type {
  CreatorTabParamList,
  PartnerTabParamList,
  RootStackParamList,
} from "@/navigation/types";

type Destination = {
  [TName in keyof RootStackParamList]: {
    name: TName;
    params: RootStackParamList[TName];
    pop?: boolean;
  };
}[keyof RootStackParamList];

function getTab(
  role: UserRole,
  creatorTab: keyof CreatorTabParamList,
  partnerTab: keyof PartnerTabParamList,
): Destination {
  return role === "partner"
    ? { name: "PartnerTabs", params: { screen: partnerTab }, pop: true }
    : { name: "CreatorTabs", params: { screen: creatorTab }, pop: true };
}

function getExperienceScreen({ experience }: ActivityItem, role: UserRole): Destination {
  if (!experience) return getTab(role, "Feed", "Dashboard");
  const name = role === "partner" ? "ManageExperience" : "ExperienceDetail";
  return { name, params: { experienceId: experience.id } };
}

/** Return the screen that `item` opens. That screen explains a record which is gone. */
export function getDestination(item: ActivityItem, role: UserRole): Destination {
  const { experience, requestId, ticketId } = item;
  const target: Target = experience?.isCancelled ? "experience" : KIND_SETTINGS[item.kind].target;
  const fallback = getExperienceScreen(item, role);

  switch (target) {
    case "home":
    case "experience":
      return fallback;
    case "profile":
      return getTab(role, "Profile", "Venue");
    case "community":
      return getTab(role, "Community", "Dashboard");
    case "rating":
      if (role === "partner" && experience) {
        return { name: "Attendance", params: { experienceId: experience.id } };
      }
      return requestId ? { name: "Rating", params: { requestId } } : fallback;
    case "Staff":
    case "Settings":
    case "HelpCenter":
    case "Guidelines":
      return { name: target, params: undefined };
    case "Ticket":
      return ticketId ? { name: target, params: { ticketId } } : fallback;
    case "Brief":
    case "Deliverables":
      return requestId ? { name: target, params: { requestId } } : fallback;
    case "Requests":
    case "AttendeeList":
    case "Attendance":
      return experience ? { name: target, params: { experienceId: experience.id } } : fallback;
  }
}

export function createNavigateAction({ name, params, pop }: Destination): NavigationAction {
  return CommonActions.navigate(name, params, { pop });
}
