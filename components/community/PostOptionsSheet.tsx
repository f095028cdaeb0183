import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useBlockMember, useDeletePost } from "@/api/generated/community/community";
import type { PostView } from "@/api/generated/model";
import { ConfirmSheet, ListGroup, ListRow, Sheet } from "@/components/ui";
import { useToast } from "@/context/ToastContext";

interface PostOptionsSheetProps {
  post: PostView;
  onClose: () => void;
}

/** What the viewer may do with `post`. Deleting and blocking ask for confirmation first. */
export function PostOptionsSheet({ post, onClose }: PostOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const [step, setStep] = useState<"menu" | "delete" | "block">("menu");
  const deletion = useDeletePost();
  const blocking = useBlockMember();
  const { author } = post;
  const name = author?.displayName ?? "";

  function closeWithToast(text: string): void {
    showToast(text, "success");
    onClose();
  }

  if (step === "delete") {
    return (
      <ConfirmSheet
        isOpen
        isDestructive
        title={t("community.delete.title")}
        message={t("community.delete.message")}
        confirmLabel={t("common.actions.delete")}
        isBusy={deletion.isPending}
        onClose={onClose}
        onConfirm={() =>
          deletion.mutate(
            { postId: post.id },
            { onSuccess: () => closeWithToast(t("community.delete.done")) },
          )
        }
      />
    );
  }

  if (step === "block" && author) {
    return (
      <ConfirmSheet
        isOpen
        isDestructive
        title={t("community.block.title", { name })}
        message={t("community.block.message")}
        confirmLabel={t("community.block.confirm")}
        isBusy={blocking.isPending}
        onClose={onClose}
        onConfirm={() =>
          blocking.mutate(
            { memberId: author.id },
            { onSuccess: () => closeWithToast(t("community.block.done", { name })) },
          )
        }
      />
    );
  }

  return (
    <Sheet isOpen title={t("community.post.menuTitle")} onClose={onClose}>
      <ListGroup>
        {post.canReport && (
          <ListRow
            icon="flag"
            title={t("community.report.postTitle")}
            onPress={() => {
              onClose();
              navigation.navigate("ReportPost", { postId: post.id });
            }}
          />
        )}
        {post.canBlock && (
          <ListRow
            isDestructive
            icon="ban"
            title={t("community.block.action", { name })}
            onPress={() => setStep("block")}
          />
        )}
        {post.canDelete && (
          <ListRow
            isDestructive
            icon="trash"
            title={t("community.delete.action")}
            onPress={() => setStep("delete")}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
