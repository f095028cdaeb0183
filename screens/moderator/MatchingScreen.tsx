import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useListCities } from "@/api/generated/cities/cities";
import { useListMatchingExperiencesInfinite } from "@/api/generated/matching/matching";
import { MatchingExperienceRow } from "@/components/matching/MatchingExperienceRow";
import { ChipSelect, EmptyState, NoMatchState, PagedList, TabScreen } from "@/components/ui";

export function MatchingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [city, setCity] = useState("");
  const cities = useListCities().data?.items ?? [];
  const experiences = useListMatchingExperiencesInfinite({ city: city || undefined });

  const cityOptions = [
    { value: "", label: t("matching.allCities") },
    ...cities.map(({ slug, name }) => ({ value: slug, label: name })),
  ];
  return (
    <TabScreen
      overline={t("matching.overline")}
      title={t("common.tabs.matching")}
      toolbar={<ChipSelect options={cityOptions} value={city} onChange={setCity} />}
    >
      <PagedList
        query={experiences}
        renderItem={(experience) => (
          <MatchingExperienceRow
            experience={experience}
            onPress={() => navigation.navigate("MatchingOverride", { experienceId: experience.id })}
          />
        )}
        empty={
          city ? (
            <NoMatchState message={t("matching.noneInCity")} onClear={() => setCity("")} />
          ) : (
            <EmptyState
              icon="git-network"
              title={t("matching.empty.title")}
              message={t("matching.empty.message")}
              action={{
                label: t("matching.empty.action"),
                onPress: () => void experiences.refetch(),
              }}
            />
          )
        }
      />
    </TabScreen>
  );
}
