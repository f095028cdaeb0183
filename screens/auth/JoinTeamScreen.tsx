import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRedeemStaffCode } from "@/api/generated/staff/staff";
import { FormIntro } from "@/components/auth/FormIntro";
import { Button, FormBody, StackScreen, TextField } from "@/components/ui";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";

/** After a success the account is refetched, which mounts the navigator of its new role. */
export function JoinTeamScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { code: "" } });
  const redemption = useRedeemStaffCode({ mutation: { onError: useServerFieldErrors(form) } });
  const submitForm = form.handleSubmit((data) => redemption.mutate({ data }));

  return (
    <StackScreen title={t("staff.join.title")}>
      <FormBody
        control={form.control}
        isGuarded={false}
        footer={
          <Button
            label={t("staff.join.submit")}
            isBusy={redemption.isPending}
            onPress={submitForm}
          />
        }
      >
        <FormIntro title={t("staff.join.heading")} message={t("staff.join.message")} />
        <TextField
          isRequired
          control={form.control}
          name="code"
          label={t("staff.join.code")}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
      </FormBody>
    </StackScreen>
  );
}
