import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DeleteAccountSheet } from "@/components/account/DeleteAccountSheet";
import { ConfirmSheet, ListGroup, ListRow } from "@/components/ui";
import { useSession } from "@/context/SessionContext";

/** Sign out and Delete account, each with its confirmation. */
export function SessionRows(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const [openSheet, setOpenSheet] = useState<"signOut" | "delete" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="log-out"
          title={t("account.signOut.action")}
          trailing={null}
          onPress={() => setOpenSheet("signOut")}
        />
        <ListRow
          icon="trash"
          title={t("account.deletion.action")}
          trailing={null}
          isDestructive
          onPress={() => setOpenSheet("delete")}
        />
      </ListGroup>
      <ConfirmSheet
        isOpen={openSheet === "signOut"}
        onClose={closeSheet}
        title={t("account.signOut.title")}
        message={t("account.signOut.message")}
        confirmLabel={t("account.signOut.confirm")}
        onConfirm={() => void signOut()}
      />
      {openSheet === "delete" && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}
