import type { ReactElement } from "react";

import { Column, Text } from "@/components/ui";

/** The serif heading and one sentence that open a form. */
export function FormIntro({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Column>
  );
}
