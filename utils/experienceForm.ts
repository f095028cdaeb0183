import { addWeeks } from "date-fns/addWeeks";
import type { Control } from "react-hook-form";

import type {
  BriefBody,
  ExperienceBody,
  Image,
  ManagedExperience,
  OwnPartner,
} from "@/api/generated/model";
import { toDateKey } from "@/utils/dateFormatters";

/** `date`, `startTime` and `endTime` are wall-clock values in `city`. */
export interface ExperienceFormValues extends Omit<ExperienceBody, "coverId" | "publish"> {
  addressText: string;
  cover: Image | null;
  brief: Required<BriefBody>;
}

export interface ExperienceFormProps {
  control: Control<ExperienceFormValues>;
}

export const EDITOR_STEPS = ["details", "schedule", "brief", "preview"] as const;
export type EditorStep = (typeof EDITOR_STEPS)[number];

const REQUEST_FIELDS_BY_STEP: Partial<Record<EditorStep, string[]>> = {
  details: ["coverId", "title", "type", "description"],
  schedule: ["city", "addressText", "date", "startTime", "endTime", "capacity"],
  brief: ["brief"],
};

export function createDefaultFormValues(partner: OwnPartner, now: Date): ExperienceFormValues {
  return {
    cover: null,
    title: "",
    type: partner.type === "venue" ? "dining" : "events",
    description: "",
    city: partner.city.slug,
    addressText: "",
    date: toDateKey(addWeeks(now, 1), partner.city.timeZone),
    startTime: "19:00",
    endTime: "21:00",
    capacity: 4,
    brief: {
      included: "",
      rules: "",
      companionAllowed: false,
      storiesRequired: 3,
      reviewRequired: true,
      hashtags: "",
      arrivalWindowMin: 15,
    },
  };
}

export function toFormValues(experience: ManagedExperience): ExperienceFormValues {
  return {
    cover: experience.hasOwnCover ? experience.cover : null,
    title: experience.title,
    type: experience.type,
    description: experience.description,
    city: experience.city,
    addressText: experience.hasOwnAddress ? experience.addressText : "",
    date: experience.date,
    startTime: experience.startTime,
    endTime: experience.endTime,
    capacity: experience.capacity,
    brief: { ...experience.brief, hashtags: experience.brief.hashtags.join(" ") },
  };
}

export function toExperienceBody(
  { cover, ...values }: ExperienceFormValues,
  publish: boolean,
): ExperienceBody {
  return { ...values, coverId: cover?.id ?? null, publish };
}

/** Return the first step with a required text that is still empty, or else the preview. */
export function getInitialStep({ title, description, brief }: ExperienceFormValues): EditorStep {
  if (!title || !description) return "details";
  return brief.included ? "preview" : "brief";
}

/** Return the first step that holds one of `requestFields`, such as `brief.rules`. */
export function findStepWithField(requestFields: string[]): EditorStep | undefined {
  return EDITOR_STEPS.find((step) =>
    REQUEST_FIELDS_BY_STEP[step]?.some((name) =>
      requestFields.some((field) => field.split(".")[0] === name),
    ),
  );
}
