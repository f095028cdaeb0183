import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Image } from "@/api/generated/model";
import { Column, ImageViewer, PhotoTile, Row, Text } from "@/components/ui";

interface SubmissionHeaderProps {
  overline: string;
  name: string;
  photos: Image[];
  /** The number of photos that fill the row. */
  columnCount: number;
}

/** The subject's name over photos that open full screen. */
export function SubmissionHeader({
  overline,
  name,
  photos,
  columnCount,
}: SubmissionHeaderProps): ReactElement {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const isCover = columnCount === 1;
  const cells = Array.from({ length: columnCount }, (_, index) => photos[index]);

  return (
    <Column>
      <Column gap="xs">
        <Text variant="overline" color="accent">
          {overline}
        </Text>
        <Text variant="display" role="heading">
          {name}
        </Text>
      </Column>
      {photos.length > 0 && (
        <Row gap="sm">
          {cells.map((photo, index) => (
            <View key={photo?.id ?? index} style={styles.cell}>
              {photo && (
                <PhotoTile
                  image={photo}
                  position={index + 1}
                  size={isCover ? "full" : "thumbnail"}
                  onOpen={() => setOpenIndex(index)}
                  style={isCover ? styles.cover : styles.portrait}
                />
              )}
            </View>
          ))}
        </Row>
      )}
      <ImageViewer images={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
  cover: { aspectRatio: 16 / 9 },
  portrait: { aspectRatio: 4 / 5 },
});
