import { getImageUrl, type ImageVariant } from "@tamani/domain";
import { Image } from "expo-image";
import type { LucideIcon } from "lucide-react-native";
import Drum from "lucide-react-native/icons/drum";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useRuntime } from "@/contexts/runtime";
import { createThemedStyles } from "@/contexts/theme";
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
  const { functionsUrl } = useRuntime();
  return (
    <View style={[styles.frame, style]} {...props}>
      <View style={styles.placeholder}>
        <Icon icon={placeholderIcon} size={PLACEHOLDER_ICON_SIZES[placeholderSize]} color="price" />
      </View>
      {imageId !== null && (
        <Image
          source={getImageUrl(functionsUrl, imageId, variant)}
          recyclingKey={imageId}
          transition={FADE_MS}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: "hidden", backgroundColor: colors.coverPlaceholder },
  placeholder: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
}));
