import { StatusBar } from "expo-status-bar";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import type { Image } from "@/api/generated/model";
import { IconButton } from "@/components/ui/IconButton";
import { InitialFocus } from "@/components/ui/InitialFocus";
import { Row } from "@/components/ui/Layout";
import { Overlay } from "@/components/ui/Overlay";
import { RemoteImage } from "@/components/ui/RemoteImage";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

const MAX_SCALE = 4;
const SWIPE_DISTANCE = 60;

interface ZoomableImageProps {
  image: Image;
  accessibilityLabel: string;
  onSwipe: (indexOffset: number) => void;
}

/** Pinch zooms. A drag moves a zoomed picture, and otherwise swipes to its neighbour. */
function ZoomableImage({ image, accessibilityLabel, onSwipe }: ZoomableImageProps): ReactElement {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: (event) => {
      scale.set(Math.min(Math.max(scale.get() * event.scaleChange, 1), MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    onUpdate: (event) => {
      offsetX.set(offsetX.get() + event.changeX);
      offsetY.set(offsetY.get() + event.changeY);
    },
    onDeactivate: (event) => {
      if (scale.get() > 1) {
        return;
      }
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
      if (Math.abs(event.translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(event.translationX));
      }
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.fill, zoomStyle]}>
        <InitialFocus role="img" aria-label={accessibilityLabel} style={styles.fill}>
          <RemoteImage image={image} contentFit="contain" style={styles.fill} />
        </InitialFocus>
      </Animated.View>
    </GestureDetector>
  );
}

interface ImageViewerProps {
  images: readonly Image[];
  /** The picture to open first, or `null` while the viewer is closed. */
  initialIndex: number | null;
  onClose: () => void;
}

function OpenImageViewer({
  images,
  initialIndex,
  onClose,
}: ImageViewerProps & { initialIndex: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const image = images[index];
  const lastIndex = images.length - 1;
  const positionText = t("common.photos.position", { position: index + 1, total: images.length });

  function moveIndex(indexOffset: number): void {
    setIndex(Math.min(Math.max(index + indexOffset, 0), lastIndex));
  }

  return (
    <Overlay label={positionText} onClose={onClose}>
      <StatusBar style="light" />
      <View style={styles.fill}>
        {image && (
          <ZoomableImage
            key={image.id}
            image={image}
            accessibilityLabel={positionText}
            onSwipe={moveIndex}
          />
        )}
        <IconButton
          icon="close"
          variant="overlay"
          label={t("common.actions.close")}
          onPress={onClose}
          style={[styles.close, { top: insets.top + spacing.sm }]}
        />
        {lastIndex > 0 && (
          <Row style={[styles.pager, { bottom: insets.bottom + spacing.lg }]}>
            <IconButton
              icon="chevron-back"
              variant="overlay"
              label={t("common.photos.previous")}
              isDisabled={index === 0}
              onPress={() => moveIndex(-1)}
            />
            <Text variant="bodyStrong" color="onOverlay">
              {positionText}
            </Text>
            <IconButton
              icon="chevron-forward"
              variant="overlay"
              label={t("common.photos.next")}
              isDisabled={index === lastIndex}
              onPress={() => moveIndex(1)}
            />
          </Row>
        )}
      </View>
    </Overlay>
  );
}

/** Shows pictures full screen, with zoom and paging. */
export function ImageViewer({
  initialIndex,
  ...viewerProps
}: ImageViewerProps): ReactElement | null {
  return initialIndex === null ? null : (
    <OpenImageViewer {...viewerProps} initialIndex={initialIndex} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1, overflow: "hidden", backgroundColor: colors.black },
  close: { position: "absolute", right: spacing.lg },
  pager: {
    position: "absolute",
    alignSelf: "center",
    borderRadius: spacing.xl,
    backgroundColor: colors.overlay,
  },
}));
