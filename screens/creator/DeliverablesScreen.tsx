import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useGetDeliverable } from "@/api/generated/deliverables/deliverables";
import { DeliverableForm } from "@/components/deliverables/DeliverableForm";
import { DeliverableOutcome } from "@/components/deliverables/DeliverableOutcome";
import {
  ActionBar,
  Button,
  QueryView,
  ScrollBody,
  Skeleton,
  SkeletonBlock,
  StackScreen,
} from "@/components/ui";
import { radii } from "@/constants/theme";
import { useScheduledRefetch } from "@/hooks/useScheduledRefetch";
import type { RootScreenProps } from "@/navigation/types";

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={92} radius={radii.card} />
    <SkeletonBlock height={140} radius={radii.input} />
    <SkeletonBlock height={50} radius={radii.input} />
  </Skeleton>
);

export function DeliverablesScreen({
  navigation,
  route,
}: RootScreenProps<"Deliverables">): ReactElement {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const query = useGetDeliverable(requestId);
  useScheduledRefetch(query);

  return (
    <StackScreen
      title={t(
        query.data?.canEdit === false ? "attendee.deliverable.yours" : "attendee.deliverable.title",
      )}
      subtitle={query.data?.title}
    >
      <QueryView query={query} layout="custom" skeleton={SKELETON}>
        {(deliverable) =>
          deliverable.canEdit ? (
            <DeliverableForm requestId={requestId} deliverable={deliverable} />
          ) : (
            <>
              <ScrollBody onRefresh={query.refetch}>
                <DeliverableOutcome deliverable={deliverable} />
              </ScrollBody>
              {deliverable.isRated && (
                <ActionBar>
                  <Button
                    label={t("attendee.rating.open")}
                    onPress={() => navigation.navigate("Rating", { requestId }, { pop: true })}
                  />
                </ActionBar>
              )}
            </>
          )
        }
      </QueryView>
    </StackScreen>
  );
}
