import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useInviteStaff } from "@/api/generated/staff/staff";
import { EmailField } from "@/components/auth/CredentialFields";
import { useStaffRoleOptions, type StaffRole } from "@/components/staff/roles";
import { Button, FormBody, RadioField, StackScreen } from "@/components/ui";
import { useCloseAfterSave } from "@/hooks/useCloseAfterSave";
import { useIdempotencyKey } from "@/hooks/useIdempotencyKey";
import { useServerFieldErrors } from "@/hooks/useServerFieldErrors";

export function InviteStaffScreen(): ReactElement {
  const { t } = useTranslation();
  const { idempotencyKey } = useIdempotencyKey();
  const roleOptions = useStaffRoleOptions();
  const form = useForm<{ email: string; role: StaffRole }>({
    defaultValues: { email: "", role: "door_staff" },
  });
  const invitation = useInviteStaff({ mutation: { onError: useServerFieldErrors(form) } });
  const submitForm = form.handleSubmit((values) =>
    invitation.mutate({ data: { idempotencyKey, ...values } }),
  );
  useCloseAfterSave(invitation.isSuccess, t("staff.invite.done"));

  return (
    <StackScreen title={t("staff.invite.title")}>
      <FormBody
        control={form.control}
        isGuarded={!invitation.isSuccess}
        footer={
          <Button
            label={t("staff.invite.submit")}
            isBusy={invitation.isPending}
            onPress={submitForm}
          />
        }
      >
        <EmailField
          control={form.control}
          name="email"
          label={t("staff.invite.email")}
          hint={t("staff.invite.emailHint")}
          autoComplete="off"
        />
        <RadioField
          control={form.control}
          name="role"
          label={t("staff.invite.role")}
          options={roleOptions}
        />
      </FormBody>
    </StackScreen>
  );
}
