import CameraIcon from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconBadge } from "@/components/IconBadge";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import type { CameraAccess } from "./useCameraAccess";

interface CameraPromptProps {
  access: Exclude<CameraAccess, "loading" | "granted">;
  /** Omits the explanation, to leave room for a scan result. */
  isCompact: boolean;
  onRequest: () => void;
}

/** Replaces the viewfinder while the camera cannot be used. */
export function CameraPrompt({ access, isCompact, onRequest }: CameraPromptProps) {
  const { t } = useTranslation();
  const isUnasked = access === "unasked";
  const settingsAction = {
    label: t("door.camera.openSettings"),
    onPress: () => void Linking.openSettings(),
  };
  const requestAction = {
    label: t(access === "failed" ? "door.camera.restart" : "door.camera.allow"),
    onPress: onRequest,
  };
  const mainAction = access === "blocked" ? settingsAction : requestAction;

  if (isCompact)
    return (
      <View style={styles.area}>
        <Button variant="link" isCompact icon={CameraOff} {...mainAction} />
      </View>
    );
  return (
    <View style={styles.area}>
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
        <Button {...mainAction} />
        {access === "denied" && <Button variant="link" {...settingsAction} />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ area: { flexGrow: 1, justifyContent: "center" } });
