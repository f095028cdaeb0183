import AsyncStorage from "@react-native-async-storage/async-storage";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ExperienceDetail } from "@/api/generated/model";
import { Celebration, ExperienceRow } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { joinMetadata } from "@/utils/text";

const STORAGE_KEY = "celebratedRequestIds";
const MAX_STORED_IDS = 50;

/** Record `requestId` as celebrated on this device, and return whether it was new. */
async function markCelebrated(requestId: string): Promise<boolean> {
  const storedIds = (await AsyncStorage.getItem(STORAGE_KEY))?.split(",") ?? [];
  if (storedIds.includes(requestId)) return false;
  await AsyncStorage.setItem(
    STORAGE_KEY,
    [requestId, ...storedIds].slice(0, MAX_STORED_IDS).join(),
  );
  return true;
}

interface ConfirmationCelebrationProps {
  detail: ExperienceDetail;
  requestId: string;
}

/** Opens the first time that this device shows the confirmed request `requestId`. */
export function ConfirmationCelebration({
  detail,
  requestId,
}: ConfirmationCelebrationProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    void markCelebrated(requestId).then((isNew) => isNew && setIsOpen(true));
  }, [requestId]);

  function openBrief(): void {
    setIsOpen(false);
    navigation.navigate("Brief", { requestId });
  }

  return (
    <Celebration
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      title={t("discovery.celebration.title")}
      message={t("discovery.celebration.message", { name: detail.partnerName })}
      action={{ label: t("discovery.celebration.action"), onPress: openBrief }}
    >
      <ExperienceRow
        image={detail.cover}
        overline={formatDateTime(detail.startAt, detail.timeZone)}
        title={detail.title}
        metadata={[joinMetadata(detail.addressText, detail.cityName)]}
      />
    </Celebration>
  );
}
