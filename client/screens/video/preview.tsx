import { Image } from "expo-image";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";

import { Notice } from "@/components/notice";
import { brand, radius, space } from "@/constants/theme";
import { useStudio } from "@/contexts/services-context";
import { useTheme } from "@/contexts/theme-context";
import { useWideWindow } from "@/hooks/use-wide-window";
import { describeError } from "@shared/errors";
import type { VideoLook } from "@shared/video/video";

/** What the header and the main button take of the window's height, in points. */
const CHROME_HEIGHT = 260;
/** In one column the square also leaves room for most of the card under it. */
const CARD_ROOM = 70;
const LEAST_SIDE = 200;

/** The square in which the poster or the video stands. It never outgrows the window. */
export function Stage({ children }: { children: ReactNode }): ReactElement {
  const taken = CHROME_HEIGHT + (useWideWindow() ? 0 : CARD_ROOM);
  const maxWidth = Math.max(LEAST_SIDE, useWindowDimensions().height - taken);
  const borderColor = useTheme().colors.divider;
  return <View style={[styles.stage, { maxWidth, borderColor }]}>{children}</View>;
}

interface PosterProps {
  generationId: string;
  look: VideoLook;
}

/** A real frame of the video to be. The last one stays until the next is drawn. */
export function Poster({ generationId, look }: PosterProps): ReactElement {
  const { videos } = useStudio();
  const [drawn, setDrawn] = useState<{ uri: string } | { failure: string }>();

  useEffect(() => {
    // Posters are drawn in turn, so the last to be asked for is the last to come.
    videos.poster(generationId, look).then(
      (uri) => setDrawn({ uri }),
      (error: unknown) =>
        setDrawn({ failure: describeError(error, "The preview could not be drawn") }),
    );
  }, [videos, generationId, look]);

  if (!drawn) return <ActivityIndicator accessibilityLabel="Loading" color={brand.gold[0]} />;
  if ("failure" in drawn) return <StageError message={drawn.failure} />;
  return (
    <Image
      source={drawn}
      // A cache would keep the user's picture and words after their entry is deleted.
      cachePolicy="none"
      accessible
      accessibilityLabel="Preview of the video"
      style={StyleSheet.absoluteFill}
      testID="video-poster"
    />
  );
}

export function StageError({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.error}>
      <Notice tone="error" message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    width: "100%",
    aspectRatio: 1,
    alignSelf: "center",
    justifyContent: "center",
    borderRadius: radius.card,
    borderWidth: 1,
    backgroundColor: brand.navy,
    overflow: "hidden",
  },
  error: { padding: space.lg },
});
