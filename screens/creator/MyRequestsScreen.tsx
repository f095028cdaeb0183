import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useListOwnRequestsInfinite } from "@/api/generated/discovery/discovery";
import { RequestPeriod } from "@/api/generated/model";
import { OwnRequestRow } from "@/components/discovery/OwnRequestRow";
import { useCachedDetails } from "@/components/discovery/useCachedDetails";
import { ChipSelect, EmptyState, PagedList, StackScreen } from "@/components/ui";
import type { RootScreenProps } from "@/navigation/types";

export function MyRequestsScreen({ navigation }: RootScreenProps<"MyRequests">): ReactElement {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<RequestPeriod>("upcoming");
  const requests = useListOwnRequestsInfinite({ period });
  useCachedDetails(requests);

  const periodOptions = Object.values(RequestPeriod).map((value) => ({
    value,
    label: t(`discovery.requests.${value}.label`),
  }));
  return (
    <StackScreen
      title={t("discovery.requests.title")}
      toolbar={
        <ChipSelect layout="fill" options={periodOptions} value={period} onChange={setPeriod} />
      }
    >
      <PagedList
        query={requests}
        renderItem={(request) => <OwnRequestRow request={request} />}
        empty={
          <EmptyState
            icon="ticket"
            title={t(`discovery.requests.${period}.emptyTitle`)}
            message={t(`discovery.requests.${period}.emptyMessage`)}
            action={{
              label: t("discovery.browseFeed"),
              onPress: () => navigation.popTo("CreatorTabs", { screen: "Feed" }),
            }}
          />
        }
      />
    </StackScreen>
  );
}
