import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Image, PartnerRequest, RequestAction, RequestGroup } from "@/api/generated/model";
import {
  useGetManagedExperience,
  useListExperienceRequestsInfinite,
} from "@/api/generated/partner-experiences/partner-experiences";
import { CapacitySummary } from "@/components/partner/CapacitySummary";
import { RequestCard } from "@/components/partner/RequestCard";
import {
  ChipSelect,
  ConfirmSheet,
  EmptyState,
  ImageViewer,
  Notice,
  PagedList,
  SkeletonList,
  StackScreen,
} from "@/components/ui";
import { useRequestDecision } from "@/hooks/useRequestDecision";
import { useScheduledRefetch } from "@/hooks/useScheduledRefetch";
import type { RootScreenProps } from "@/navigation/types";
import { appendCount } from "@/utils/text";

const GROUPS = [
  { value: "requested", countField: "requestedCount" },
  { value: "waitlisted", countField: "waitlistCount" },
  { value: "confirmed", countField: "confirmedCount" },
  { value: "declined", countField: "declinedCount" },
] as const;

export function RequestsScreen({ route, navigation }: RootScreenProps<"Requests">): ReactElement {
  const { t } = useTranslation();
  const { experienceId } = route.params;
  const [group, setGroup] = useState<RequestGroup>("requested");
  const [openPhotos, setOpenPhotos] = useState<Image[]>([]);
  const [requestToRelease, setRequestToRelease] = useState<PartnerRequest | null>(null);
  const experienceQuery = useGetManagedExperience(experienceId);
  const requests = useListExperienceRequestsInfinite(experienceId, { group });
  const { mutate: sendDecision, ...decision } = useRequestDecision(refetchAll);
  const experience = experienceQuery.data;
  useScheduledRefetch({
    data: experience,
    dataUpdatedAt: experienceQuery.dataUpdatedAt,
    refetch: refetchAll,
  });

  function refetchAll(): Promise<unknown> {
    // A successful write has already started both refetches.
    const options = { cancelRefetch: false };
    return Promise.all([experienceQuery.refetch(options), requests.refetch(options)]);
  }

  const startAction = useCallback(
    (request: PartnerRequest, action: RequestAction) => {
      if (action === "release") {
        setRequestToRelease(request);
      } else {
        sendDecision({ request, action });
      }
    },
    [sendDecision],
  );

  function confirmRelease(): void {
    if (requestToRelease) sendDecision({ request: requestToRelease, action: "release" });
    setRequestToRelease(null);
  }

  const pendingDecision = decision.isPending ? decision.variables : undefined;
  const isAwaitingCapacity =
    experience?.state === "full" && (group === "requested" || group === "waitlisted");
  const options = GROUPS.map(({ value, countField }) => ({
    value,
    label: appendCount(t(`partner.requests.groups.${value}`), experience?.[countField]),
  }));
  const emptyAction =
    group === "requested" && experience?.waitlistCount
      ? { label: t("partner.requests.viewWaitlist"), onPress: () => setGroup("waitlisted") }
      : {
          label: t("partner.requests.viewExperience"),
          onPress: () => navigation.navigate("ManageExperience", { experienceId }, { pop: true }),
        };

  return (
    <StackScreen
      title={t("partner.requests.title")}
      subtitle={experience?.title}
      toolbar={
        <>
          {experience && <CapacitySummary experience={experience} />}
          <ChipSelect options={options} value={group} onChange={setGroup} />
        </>
      }
    >
      <PagedList
        query={requests}
        onRefresh={refetchAll}
        skeleton={<SkeletonList shape="person" />}
        header={
          isAwaitingCapacity && (
            <Notice
              message={t("partner.requests.full")}
              action={{
                label: t("partner.requests.raiseCapacity"),
                onPress: () =>
                  navigation.navigate("ExperienceEditor", { experienceId, step: "schedule" }),
              }}
            />
          )
        }
        renderItem={(request) => (
          <RequestCard
            request={request}
            pendingAction={
              pendingDecision?.request.id === request.id ? pendingDecision.action : undefined
            }
            onAction={startAction}
            onOpenPhotos={setOpenPhotos}
          />
        )}
        empty={
          <EmptyState
            icon="people"
            title={t(`partner.requests.empty.${group}.title`)}
            message={t(`partner.requests.empty.${group}.message`)}
            action={emptyAction}
          />
        }
      />
      <ImageViewer
        images={openPhotos}
        initialIndex={openPhotos.length > 0 ? 0 : null}
        onClose={() => setOpenPhotos([])}
      />
      <ConfirmSheet
        isOpen={requestToRelease !== null}
        onClose={() => setRequestToRelease(null)}
        title={t("partner.requests.release.title")}
        message={t("partner.requests.release.message", { name: requestToRelease?.displayName })}
        confirmLabel={t("partner.requests.actions.release")}
        cancelLabel={t("partner.requests.release.keep")}
        isDestructive
        onConfirm={confirmRelease}
      />
    </StackScreen>
  );
}
