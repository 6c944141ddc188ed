import UserRound from "lucide-react-native/icons/user-round";
import { View } from "react-native";
import { IconBadge } from "@/components/IconBadge";
import { Text } from "@/components/Text";
import { RADII } from "@/constants/layout";
import { createThemedStyles } from "@/contexts/theme";

export const AVATAR_SIZE = 56;

function getInitials(name: string): string {
  const initials = name.split(" ").map((word) => [...word][0] ?? "");
  return initials.slice(0, 2).join("").toUpperCase();
}

export function Avatar({ name }: { name: string }) {
  const styles = useStyles();
  if (name === "") return <IconBadge icon={UserRound} size={AVATAR_SIZE} />;
  return (
    <View aria-hidden style={styles.disc}>
      <Text variant="price" color="onBrightFill" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.brand,
  },
}));
