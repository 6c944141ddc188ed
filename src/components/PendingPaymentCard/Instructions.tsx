import { View } from "react-native";
import { RADII } from "@/constants/layout";
import { createThemedStyles } from "@/contexts/theme";
import { Row, Stack } from "../Stack";
import { Text } from "../Text";

export function Instructions({ lines }: { lines: string[] }) {
  const styles = useStyles();
  return (
    <Stack>
      {lines.map((line, index) => (
        <Row key={line} gap="md">
          <View style={styles.disc}>
            <Text variant="caption" weight="bold" color="price" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <Text>{line}</Text>
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  disc: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.brandSoft,
  },
}));
