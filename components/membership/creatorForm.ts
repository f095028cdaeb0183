import type {
  ExperienceType,
  Image,
  OwnCreatorProfile,
  ProfileBody,
  SocialPlatform,
} from "@/api/generated/model";
import { parseFollowerCount } from "@/utils/followerCount";

/** The values of the application. Editing a profile uses those of `CreatorFields` only. */
export interface CreatorFormValues {
  displayName: string;
  city: string;
  socialPlatform: SocialPlatform;
  socialHandle: string;
  followers: string;
  photos: Image[];
  interests: ExperienceType[];
  isAdult: boolean;
  acceptsGuidelines: boolean;
}

/** Return the form's initial values. A change that awaits review is kept, so saving does not cancel it. */
export function getCreatorFormValues(creator: OwnCreatorProfile | null): CreatorFormValues {
  const socialAccount =
    creator?.pendingChange?.rejectReason === null ? creator.pendingChange : creator;
  return {
    displayName: creator?.displayName ?? "",
    city: creator?.city.slug ?? "",
    socialPlatform: socialAccount?.socialPlatform ?? "instagram",
    socialHandle: socialAccount?.socialHandle ?? "",
    followers: socialAccount ? String(socialAccount.followers) : "",
    photos: creator?.photos ?? [],
    interests: creator?.interests ?? [],
    isAdult: creator !== null,
    acceptsGuidelines: creator !== null,
  };
}

/** Requires `values` that passed the form's validation. */
export function toProfileBody(values: CreatorFormValues): ProfileBody {
  const followers = parseFollowerCount(values.followers);
  if (followers === null) {
    throw new Error("values.followers is not a follower count");
  }
  return {
    displayName: values.displayName,
    city: values.city,
    socialPlatform: values.socialPlatform,
    socialHandle: values.socialHandle,
    followers,
    photos: values.photos.map((photo) => photo.id),
  };
}
