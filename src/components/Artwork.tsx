import { Image } from "expo-image";
import { type ReactNode, useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { CORNER_RADIUS } from "../app/spacing";
import { useColors } from "../app/theme";
import { useAsyncValue } from "../hooks/useAsyncValue";
import { useRuntime } from "../hooks/useRuntime";
import { Icon } from "./Icon";

const SIZE = 44;

/** The thumbnail of the track `trackUri`, or a note icon if it has none. */
export function Artwork({ trackUri }: { trackUri: string | null }): ReactNode {
  const colors = useColors();
  const { mediaIndex } = useRuntime().adapters;
  const [artwork] = useAsyncValue(
    useCallback(
      async () => (trackUri ? mediaIndex.getArtworkUri(trackUri) : null),
      [mediaIndex, trackUri],
    ),
  );

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.card }]}>
      <Icon name="music-note" color={colors.onSurfaceVariant} />
      {artwork.status === "ready" && artwork.value && (
        <Image source={artwork.value} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    height: SIZE,
    borderRadius: CORNER_RADIUS.sm,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
  },
});
