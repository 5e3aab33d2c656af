import { Image } from "expo-image";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { brand, radius } from "@/constants/theme";
import { usePlatform, useStudio } from "@/contexts/services-context";
import { bestEffort } from "@shared/best-effort";

/** The usual size in points, which the bars' measures are given for. */
const SIZE = 40;
const BAR_WIDTH = 3;
/** The shortest that each bar is. The middle ones are taller, to fit the circle. */
const BAR_BASES = [4, 8, 8, 4];

interface AvatarProps {
  name: string;
  pictureUri: string | null;
  size?: number;
}

/** A picture, or else gold bars on navy. The name sets their heights, so voices are told apart. */
export function Avatar({ name, pictureUri, size = SIZE }: AvatarProps): ReactElement {
  const hash = [...name].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 65_521, 0);
  const scale = size / SIZE;
  const width = BAR_WIDTH * scale;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, gap: width }]}>
      {BAR_BASES.map((base, bar) => {
        const height = (base + 4 * ((hash >> (2 * bar)) % 4)) * scale;
        return <View key={bar} style={[styles.bar, { width, height }]} />;
      })}
      {pictureUri ? (
        // A disk cache would keep a copy after the voice is deleted.
        <Image
          source={{ uri: pictureUri }}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
          testID="voice-picture"
        />
      ) : null}
    </View>
  );
}

function useFileUri(path: string | null | undefined): string | null {
  const { files } = usePlatform();
  const [found, setFound] = useState<{ path: string; uri: string } | null>(null);
  useEffect(() => {
    if (!path) return;
    const finding = files.uri(path).then((uri) => setFound({ path, uri }));
    void bestEffort("show a voice's picture", finding);
  }, [files, path]);
  return found && found.path === path ? found.uri : null;
}

interface VoiceAvatarProps extends Omit<AvatarProps, "pictureUri"> {
  /** History keeps old names, which another voice may have taken since. */
  voiceId: string;
}

/** The avatar of a voice of the library. A deleted one has no picture. */
export function VoiceAvatar({ voiceId, ...props }: VoiceAvatarProps): ReactElement {
  const picturePath = useStore(
    useStudio().voices.store,
    ({ voices }) => voices.find(({ id }) => id === voiceId)?.picturePath,
  );
  return <Avatar {...props} pictureUri={useFileUri(picturePath)} />;
}

const styles = StyleSheet.create({
  disc: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.pill,
    backgroundColor: brand.navy,
  },
  bar: { borderRadius: radius.pill, backgroundColor: brand.gold[0] },
});
