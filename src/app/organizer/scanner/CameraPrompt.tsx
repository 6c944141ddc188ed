import CameraIcon from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import { useTranslation } from "react-i18next";
import { Linking, ScrollView, StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconBadge } from "@/components/IconBadge";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { CameraAccess } from "./useCameraAccess";

interface CameraPromptProps {
  access: Exclude<CameraAccess, "loading" | "granted">;
  onRequest: () => void;
}

/** Takes the viewfinder's place while the camera cannot be used. */
export function CameraPrompt({ access, onRequest }: CameraPromptProps) {
  const { t } = useTranslation();
  const isUnasked = access === "unasked";
  const settingsAction = {
    label: t("door.camera.openSettings"),
    onPress: () => void Linking.openSettings(),
  };
  return (
    <ScrollView style={styles.area} contentContainerStyle={styles.content}>
      <Card>
        <Row gap="md">
          <IconBadge
            icon={isUnasked ? CameraIcon : CameraOff}
            tone={isUnasked ? "brand" : "warning"}
            size={48}
          />
          <Text role="heading" variant="price">
            {t(`door.camera.${access}.title`)}
          </Text>
        </Row>
        <Text color="secondaryText">{t(`door.camera.${access}.message`)}</Text>
        {access === "blocked" ? (
          <Button {...settingsAction} />
        ) : (
          <Button
            label={t(access === "failed" ? "common.retry" : "door.camera.allow")}
            onPress={onRequest}
          />
        )}
        {access === "denied" && <Button variant="link" {...settingsAction} />}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: { flexGrow: 1, justifyContent: "center" },
});
