import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "@/constants/layout";
import { useIsUploadingImage } from "@/lib/imageUpload";
import { Button } from "../Button";
import { Card } from "../Card";
import { ErrorNotice } from "../ErrorNotice";
import { Notice } from "../Notice";
import { Row } from "../Stack";

interface FooterAction {
  onPress: () => void;
  isLoading: boolean;
  /** Replaces "Save draft" or "Publish". */
  label?: string;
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

/** The Save draft and Publish buttons of an editor, for the footer of a `Screen`. */
export function EditorFooter({ invalidFieldLabels, error, saveDraft, publish }: EditorFooterProps) {
  const { t } = useTranslation();
  const isDisabled = useIsUploadingImage() || publish.isLoading || saveDraft?.isLoading;
  return (
    <Card isRaised style={styles.card}>
      {invalidFieldLabels.length > 0 && (
        <ScrollView style={styles.summary}>
          <Notice
            tone="error"
            title={t("eventEditing.footer.invalidFields", { count: invalidFieldLabels.length })}
            message={invalidFieldLabels.join(", ")}
          />
        </ScrollView>
      )}
      <ErrorNotice error={error} />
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
          label={t("eventEditing.footer.publish")}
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
  // The form must stay visible between the summary and the keyboard.
  summary: { maxHeight: 128, flexGrow: 0 },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});
