import { getImageUrl, type ImageVariant } from "@tamani/domain";
import { Image } from "expo-image";
import type { LucideIcon } from "lucide-react-native";
import Drum from "lucide-react-native/icons/drum";
import { useState } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useRuntime } from "@/contexts/runtime";
import { createThemedStyles } from "@/contexts/theme";
import { useIsOnline } from "@/lib/network";
import { Icon } from "../Icon";

const FADE_MS = 150;
const PLACEHOLDER_ICON_SIZES = { small: 28, large: 56 };

interface CoverProps extends ViewProps {
  imageId: string | null;
  /** Lists use "thumbnail"; only a detail screen loads the "cover". */
  variant?: ImageVariant;
  placeholderIcon?: LucideIcon;
  placeholderSize?: keyof typeof PLACEHOLDER_ICON_SIZES;
}

function StoredImage({ imageId, variant }: { imageId: string; variant: ImageVariant }) {
  const { functionsUrl } = useRuntime();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <Image
      // expo-image does not retry a download, so a failed image is mounted again on reconnection.
      key={hasFailed && isOnline ? "retry" : "initial"}
      source={getImageUrl(functionsUrl, imageId, variant)}
      // The list that led here has usually cached the thumbnail.
      placeholder={variant === "cover" ? getImageUrl(functionsUrl, imageId, "thumbnail") : null}
      placeholderContentFit="cover"
      recyclingKey={imageId}
      transition={FADE_MS}
      alt=""
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** A stored picture, sized by `style`, over a placeholder that shows while it is absent. */
export function Cover({
  imageId,
  variant = "thumbnail",
  placeholderIcon = Drum,
  placeholderSize = "small",
  style,
  children,
  ...props
}: CoverProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]} {...props}>
      <View style={styles.placeholder}>
        <Icon icon={placeholderIcon} size={PLACEHOLDER_ICON_SIZES[placeholderSize]} color="price" />
      </View>
      {imageId !== null && <StoredImage imageId={imageId} variant={variant} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: "hidden", backgroundColor: colors.coverPlaceholder },
  placeholder: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
}));
