import type { ReactElement } from "react";
import { useForm, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useListCities } from "@/api/generated/cities/cities";
import type { PreferencesBody } from "@/api/generated/model";
import { useUpdatePreferences } from "@/api/generated/profile/profile";
import { InterestsField } from "@/components/membership/InterestsField";
import {
  Button,
  Column,
  FormBody,
  MultiChipField,
  QueryView,
  Row,
  SkeletonList,
  StackScreen,
  SwitchField,
  Text,
  TimeField,
} from "@/components/ui";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import { useCurrentCreator } from "@/hooks/useCurrentCreator";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";
import { useSetCurrentUser } from "@/hooks/useSetCurrentUser";
import { ALL_DAY, isAllDay, WEEKDAYS } from "@/utils/availability";

interface PreferencesFormValues extends PreferencesBody {
  isAllDay: boolean;
}

const MAX_EXTRA_CITY_COUNT = 2;
// Offered when the creator turns off "All day".
const EVENING_HOURS = { timeFrom: "18:00", timeTo: "23:00" };

function HoursFields({
  control,
}: {
  control: Control<PreferencesFormValues>;
}): ReactElement | null {
  const { t } = useTranslation();
  const [isHidden, timeFrom, timeTo] = useWatch({
    control,
    name: ["isAllDay", "availability.timeFrom", "availability.timeTo"],
  });
  if (isHidden) {
    return null;
  }
  return (
    <Column gap="sm">
      <Row align="flex-start">
        <Column isFlexible>
          <TimeField
            control={control}
            name="availability.timeFrom"
            label={t("account.preferences.timeFrom")}
          />
        </Column>
        <Column isFlexible>
          <TimeField
            control={control}
            name="availability.timeTo"
            label={t("account.preferences.timeTo")}
          />
        </Column>
      </Row>
      <Text variant="metadata">
        {t(
          timeFrom > timeTo ? "account.preferences.overnightHint" : "account.preferences.hoursHint",
        )}
      </Text>
    </Column>
  );
}

export function PreferencesScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayName } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const { interests, city, extraCities, availability } = useCurrentCreator();
  const cities = useListCities();
  const form = useForm<PreferencesFormValues>({
    defaultValues: {
      interests,
      extraCities: extraCities.map(({ slug }) => slug),
      availability: { ...availability, ...(isAllDay(availability) && EVENING_HOURS) },
      isAllDay: isAllDay(availability),
    },
  });
  const { control } = form;
  const update = useUpdatePreferences({
    mutation: { onSuccess: useSetCurrentUser(), onError: useServerFieldErrors(form) },
  });
  const submitForm = form.handleSubmit((values) =>
    update.mutate({
      data: {
        interests: values.interests,
        extraCities: values.extraCities,
        availability: { ...values.availability, ...(values.isAllDay && ALL_DAY) },
      },
    }),
  );
  useCloseAfterSave(update.isSuccess, t("account.preferences.saved"));

  return (
    <StackScreen title={t("account.preferences.title")}>
      <QueryView query={cities} layout="custom" skeleton={<SkeletonList shape="field" />}>
        {({ items }) => (
          <FormBody
            control={control}
            isGuarded={!update.isSuccess}
            footer={
              <Button
                label={t("common.actions.save")}
                isBusy={update.isPending}
                onPress={submitForm}
              />
            }
          >
            <InterestsField control={control} name="interests" />
            <MultiChipField
              control={control}
              name="availability.weekdays"
              isCompact={!isNarrowScreen}
              label={t("account.preferences.availability")}
              options={WEEKDAYS.map((value) => ({ value, label: formatWeekdayName(value) }))}
              rules={{ required: t("account.preferences.weekdaysRequired") }}
            />
            <SwitchField
              control={control}
              name="isAllDay"
              label={t("account.preferences.allDay")}
              hint={t("account.preferences.allDayHint")}
            />
            <HoursFields control={control} />
            <MultiChipField
              control={control}
              name="extraCities"
              label={t("account.preferences.extraCities")}
              hint={t("account.preferences.extraCitiesHint", { city: city.name })}
              options={items
                .filter(({ slug }) => slug !== city.slug)
                .map(({ slug, name }) => ({ value: slug, label: name }))}
              maxCount={MAX_EXTRA_CITY_COUNT}
            />
          </FormBody>
        )}
      </QueryView>
    </StackScreen>
  );
}
