import type { SocialPlatform } from "@/api/generated/model";
import type { IconName } from "@/components/ui";

/** Brand names are the same in every language. */
export const SOCIAL_PLATFORMS: Record<SocialPlatform, { name: string; icon: IconName }> = {
  instagram: { name: "Instagram", icon: "logo-instagram" },
  tiktok: { name: "TikTok", icon: "logo-tiktok" },
};
