import type { NotificationKind } from "@/api/generated/model";
import type { IconName } from "@/components/ui";
import type { Tone } from "@/constants/theme";

/** A route's name, or in lower case a screen that depends on the user's role. */
export type Target =
  | "home"
  | "experience"
  | "profile"
  | "community"
  | "rating"
  | "Staff"
  | "Settings"
  | "HelpCenter"
  | "Guidelines"
  | "Ticket"
  | "Brief"
  | "Deliverables"
  | "Requests"
  | "AttendeeList"
  | "Attendance";

export const KIND_SETTINGS: Record<
  NotificationKind,
  { icon: IconName; tone: Tone; target: Target }
> = {
  application_approved: { icon: "shield-checkmark", tone: "success", target: "home" },
  application_rejected: { icon: "document-text", tone: "error", target: "HelpCenter" },
  profile_change_approved: { icon: "person-circle", tone: "success", target: "profile" },
  profile_change_rejected: { icon: "person-circle", tone: "error", target: "profile" },
  account_suspended: { icon: "ban", tone: "error", target: "HelpCenter" },
  account_reinstated: { icon: "shield-checkmark", tone: "success", target: "home" },
  password_changed: { icon: "key", tone: "neutral", target: "Settings" },
  ticket_answered: { icon: "chatbubble-ellipses", tone: "accent", target: "Ticket" },
  invitation_received: { icon: "mail", tone: "accent", target: "experience" },
  excluded_from_experience: { icon: "remove-circle", tone: "error", target: "HelpCenter" },
  request_confirmed: { icon: "checkmark-circle", tone: "success", target: "Brief" },
  request_promoted: { icon: "arrow-up-circle", tone: "success", target: "Brief" },
  request_declined: { icon: "close-circle", tone: "neutral", target: "experience" },
  request_reopened: { icon: "refresh-circle", tone: "accent", target: "experience" },
  request_expired: { icon: "hourglass", tone: "neutral", target: "experience" },
  request_released: { icon: "close-circle", tone: "error", target: "experience" },
  experience_rescheduled: { icon: "calendar", tone: "accent", target: "experience" },
  experience_relocated: { icon: "location", tone: "accent", target: "experience" },
  experience_cancelled: { icon: "close-circle", tone: "error", target: "experience" },
  schedule_conflict: { icon: "warning", tone: "error", target: "experience" },
  withdrawal_reminder: { icon: "alarm", tone: "accent", target: "experience" },
  start_reminder: { icon: "alarm", tone: "accent", target: "Brief" },
  deliverable_reminder: { icon: "images", tone: "accent", target: "Deliverables" },
  deliverable_accepted: { icon: "star", tone: "success", target: "rating" },
  deliverable_rejected: { icon: "alert-circle", tone: "error", target: "Deliverables" },
  deliverable_missed: { icon: "alert-circle", tone: "error", target: "rating" },
  marked_no_show: { icon: "person-remove", tone: "error", target: "rating" },
  appeal_decided: { icon: "scale", tone: "neutral", target: "rating" },
  post_hidden: { icon: "eye-off", tone: "error", target: "Guidelines" },
  post_restored: { icon: "eye", tone: "success", target: "community" },
  post_removed: { icon: "trash", tone: "error", target: "Guidelines" },
  request_received: { icon: "person-add", tone: "accent", target: "Requests" },
  request_withdrawn: { icon: "person-remove", tone: "neutral", target: "Requests" },
  attendee_notice_received: { icon: "walk", tone: "accent", target: "AttendeeList" },
  deliverable_submitted: { icon: "images", tone: "success", target: "Attendance" },
  unanswered_requests_reminder: { icon: "alarm", tone: "accent", target: "Requests" },
  attendance_reminder: { icon: "alarm", tone: "accent", target: "Attendance" },
  rating_reminder: { icon: "alarm", tone: "accent", target: "Attendance" },
  experience_removed: { icon: "trash", tone: "error", target: "experience" },
  staff_joined: { icon: "people", tone: "success", target: "Staff" },
  ownership_received: { icon: "key", tone: "success", target: "Staff" },
};
