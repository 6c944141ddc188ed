import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet } from "react-native";
import { RADII, SPACING } from "@/constants/layout";
import { useIsUploadingImage } from "@/lib/imageUpload";
import { useIsOnline } from "@/lib/network";
import { Button } from "../Button";
import { Card } from "../Card";
import { ErrorNotice } from "../ErrorNotice";
import { Notice } from "../Notice";
import { Row } from "../Stack";
import { Text } from "../Text";

interface FooterAction {
  onPress: () => void;
  isLoading: boolean;
}

interface EditorFooterProps {
  /** The label of each field that is missing or invalid, in the order of the form. */
  invalidFieldLabels: string[];
  /** The failure of the last request. */
  error: Error | null;
  /** Omitted once the form is published. */
  saveDraft?: FooterAction;
  publish: FooterAction;
}

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", () => setIsVisible(true)),
      Keyboard.addListener("keyboardDidHide", () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

/** The Save draft and Publish buttons of an editor, for the footer of a `Screen`. */
export function EditorFooter({ invalidFieldLabels, error, saveDraft, publish }: EditorFooterProps) {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isUploadingImage = useIsUploadingImage();
  const isOnline = useIsOnline();
  const isBlocked = !isOnline || isUploadingImage;
  const isDisabled = isBlocked || publish.isLoading || saveDraft?.isLoading;
  return (
    <Card isRaised style={styles.card}>
      {invalidFieldLabels.length > 0 && (
        <ScrollView style={[styles.summary, isKeyboardVisible && styles.compactSummary]}>
          <Notice
            tone="error"
            title={t("eventEditing.footer.invalidFields", { count: invalidFieldLabels.length })}
            message={invalidFieldLabels.join(", ")}
          />
        </ScrollView>
      )}
      <ErrorNotice error={error} />
      {isBlocked && (
        <Text aria-live="polite" variant="caption" weight="semibold" color="warning">
          {t(`eventEditing.footer.${isOnline ? "waitingForPhoto" : "offline"}`)}
        </Text>
      )}
      <Row align="stretch">
        {saveDraft && (
          <Button
            variant="secondary"
            label={t("eventEditing.footer.saveDraft")}
            isDisabled={isDisabled}
            style={styles.button}
            {...saveDraft}
          />
        )}
        <Button
          label={t(`eventEditing.footer.${saveDraft ? "publish" : "saveChanges"}`)}
          isDisabled={isDisabled}
          style={styles.button}
          {...publish}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.sm },
  summary: { maxHeight: 148, flexGrow: 0, borderRadius: RADII.button },
  // On a small phone, the focused field must fit between the header and the summary.
  compactSummary: { maxHeight: 64 },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});
