import { useWatch, type Control } from "react-hook-form";

import { useListCities } from "@/api/generated/cities/cities";
import type { CityView } from "@/api/generated/model";
import { useCurrentPartner } from "@/hooks/useCurrentPartner";
import type { ExperienceFormValues } from "@/utils/experienceForm";

/** Return the form's city, or the partner's while none is selected or the list is loading. */
export function useSelectedCity(control: Control<ExperienceFormValues>): CityView {
  const partner = useCurrentPartner();
  const slug = useWatch({ control, name: "city" });
  return useListCities().data?.items.find((city) => city.slug === slug) ?? partner.city;
}
