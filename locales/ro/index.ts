import { mergeFeatures } from "@/locales/mergeFeatures";

import account from "./account.json";
import activity from "./activity.json";
import appeals from "./appeals.json";
import attendance from "./attendance.json";
import attendee from "./attendee.json";
import auth from "./auth.json";
import common from "./common.json";
import community from "./community.json";
import discovery from "./discovery.json";
import help from "./help.json";
import matching from "./matching.json";
import moderation from "./moderation.json";
import partner from "./partner.json";
import platform from "./platform.json";
import results from "./results.json";
import staff from "./staff.json";
import verification from "./verification.json";

export const ro = mergeFeatures({
  account,
  activity,
  appeals,
  attendance,
  attendee,
  auth,
  common,
  community,
  discovery,
  help,
  matching,
  moderation,
  partner,
  platform,
  results,
  staff,
  verification,
});
