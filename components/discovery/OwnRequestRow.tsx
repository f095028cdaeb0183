import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import type { OwnRequestCard } from "@/api/generated/model";
import { RequestStatusTag } from "@/components/discovery/RequestStatusTag";
import { ExperienceRow } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { getRequestStatus } from "@/utils/requestStatus";
import { joinMetadata } from "@/utils/text";

export const OwnRequestRow = memo(function OwnRequestRow({ request }: { request: OwnRequestCard }) {
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { experienceId, experienceState, waitlistPos } = request;
  return (
    <ExperienceRow
      image={request.cover}
      overline={formatDateTime(request.startAt, request.timeZone)}
      title={request.title}
      metadata={[joinMetadata(request.partnerName, request.cityName)]}
      footer={
        <RequestStatusTag
          status={getRequestStatus(request, experienceState)}
          waitlistPos={waitlistPos}
        />
      }
      onPress={() => navigation.navigate("ExperienceDetail", { experienceId })}
    />
  );
});
