import type { ReactElement, ReactNode } from "react";

import type { Image } from "@/api/generated/model";
import { Avatar, Column, Row, RemoteImage, Text } from "@/components/ui";
import { useFormatters } from "@/hooks/useFormatters";
import { joinMetadata } from "@/utils/text";

interface BylineProps {
  name: string;
  photo?: Image | null;
  /** Shows the brand's emblem instead of an avatar. */
  isModerator?: boolean;
  detail?: string;
  createdAt: string;
  trailing?: ReactNode;
}

const AVATAR_SIZE = 40;
const EMBLEM_STYLE = { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: AVATAR_SIZE / 2 };

/** Who wrote a post or a message, and when. */
export function Byline({
  name,
  photo,
  isModerator = false,
  detail,
  createdAt,
  trailing,
}: BylineProps): ReactElement {
  const { formatRelativeTime } = useFormatters();
  return (
    <Row>
      {isModerator ? (
        <RemoteImage image={null} size="thumbnail" style={EMBLEM_STYLE} />
      ) : (
        <Avatar image={photo} name={name} size={AVATAR_SIZE} />
      )}
      <Column gap="none" isFlexible>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="metadata">{joinMetadata(detail, formatRelativeTime(createdAt))}</Text>
      </Column>
      {trailing}
    </Row>
  );
}
