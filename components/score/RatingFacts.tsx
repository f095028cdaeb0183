import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RatingDetail } from "@/api/generated/model";
import { AttendanceTag } from "@/components/attendance/AttendanceTag";
import { DeliverableTag } from "@/components/deliverables/DeliverableTag";
import { ListGroup, ListRow } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";

interface RatingFactsProps {
  rating: Pick<RatingDetail, "attendance" | "checkInAt" | "deliverable" | "timeZone">;
  onOpenDeliverable?: () => void;
}

/** The attendance and the deliverable that a rating is made of. */
export function RatingFacts({ rating, onOpenDeliverable }: RatingFactsProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { attendance, checkInAt, deliverable, timeZone } = rating;
  return (
    <ListGroup>
      <ListRow
        icon="time"
        title={t("visit.rating.arrival")}
        subtitle={
          checkInAt
            ? t("visit.checkedInAt", { time: formatTime(checkInAt, timeZone) })
            : t("visit.noCheckIn")
        }
        trailing={<AttendanceTag attendance={attendance} />}
      />
      <ListRow
        icon="images"
        title={t("visit.rating.proof")}
        subtitle={
          deliverable.contentRating
            ? t("visit.proof.contentRating", { rating: deliverable.contentRating })
            : t("visit.rating.noContentRating")
        }
        trailing={<DeliverableTag deliverable={deliverable} timeZone={timeZone} />}
        onPress={onOpenDeliverable}
      />
    </ListGroup>
  );
}
