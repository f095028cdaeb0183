import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useUpdateNotifPrefs } from "@/api/generated/account/account";
import type { NotifPrefs, UserRole } from "@/api/generated/model";
import { ListGroup, SwitchRow, type IconName } from "@/components/ui";
import { useCurrentUser } from "@/context/SessionContext";
import { useSetCurrentUser } from "@/hooks/useSetCurrentUser";

type Category = keyof NotifPrefs;

const CATEGORY_ICONS: Record<Category, IconName> = {
  invites: "mail",
  confirmations: "checkmark-circle",
  reminders: "alarm",
  community: "people",
};

/** The categories in which each role is notified, with the text that describes them. */
const ROLE_CATEGORIES = {
  creator: [
    ["invites", "invitesHint"],
    ["confirmations", "confirmationsHint"],
    ["reminders", "remindersHint"],
    ["community", "communityHint"],
  ],
  partner: [
    ["confirmations", "partnerConfirmationsHint"],
    ["reminders", "partnerRemindersHint"],
  ],
  moderator: [
    ["reminders", "moderatorRemindersHint"],
    ["community", "communityHint"],
  ],
} as const satisfies Record<UserRole, [Category, string][]>;

/** Each switch moves at once, and returns to the saved value if saving fails. */
export function NotificationRows(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [editedPrefs, setEditedPrefs] = useState<NotifPrefs | null>(null);
  const prefs = editedPrefs ?? user.notifPrefs;
  const update = useUpdateNotifPrefs({
    mutation: {
      // One scope sends quick changes in order.
      scope: { id: "notifPrefs" },
      onSuccess: useSetCurrentUser(),
      onError: () => setEditedPrefs(null),
    },
  });

  function savePrefs(data: NotifPrefs): void {
    setEditedPrefs(data);
    update.mutate({ data });
  }

  return (
    <ListGroup>
      {ROLE_CATEGORIES[user.role].map(([category, hintKey]) => (
        <SwitchRow
          key={category}
          icon={CATEGORY_ICONS[category]}
          title={t(`account.notifications.${category}`)}
          subtitle={t(`account.notifications.${hintKey}`)}
          value={prefs[category]}
          onChange={(isEnabled) => savePrefs({ ...prefs, [category]: isEnabled })}
        />
      ))}
    </ListGroup>
  );
}
