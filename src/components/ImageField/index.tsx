import { Image } from "expo-image";
import ImagePlus from "lucide-react-native/icons/image-plus";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/contexts/theme";
import { useFormat } from "@/lib/format";
import { useImageUpload } from "@/lib/imageUpload";
import { Button } from "../Button";
import { Cover } from "../Cover";
import { Field, type FieldProps } from "../Field";
import { Notice } from "../Notice";
import { ProgressBar } from "../ProgressBar";
import { Row, Stack } from "../Stack";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

interface ImageFieldProps extends FieldProps {
  /** An image id. */
  value: string | null;
  onChange: (imageId: string | null) => void;
  /** "wide" fills the row, for a cover; "square" is a thumbnail beside its buttons. */
  shape?: "wide" | "square";
}

/** The Functions SDK reports no byte count, so the bar counts steps: prepare, send, done. */
function UploadProgress({ isUploading }: { isUploading: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(isUploading ? "eventEditing.image.uploading" : "eventEditing.image.preparing");
  return (
    <Stack gap="sm" style={styles.progress}>
      <Row>
        <ActivityIndicator color={colors.brand} />
        <Text variant="metadata" color="secondaryText">
          {label}
        </Text>
      </Row>
      <ProgressBar label={label} value={isUploading ? 2 : 1} maxValue={3} />
    </Stack>
  );
}

/** A picture from the photo library. `onChange` is called once the server has stored it. */
export function ImageField({ value, onChange, shape = "wide", ...fieldProps }: ImageFieldProps) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { isPreparing, isUploading, previewUri, error, choosePhoto, retryUpload } =
    useImageUpload(onChange);
  const isBusy = isPreparing || isUploading;
  const chooseLabel = t(value ? "eventEditing.image.change" : "eventEditing.image.choose");
  const Layout = shape === "wide" ? Stack : Row;

  return (
    <Field {...fieldProps}>
      <Layout gap={shape === "wide" ? "xs" : "md"}>
        <Touchable label={fieldProps.label} isDisabled={isBusy} onPress={choosePhoto}>
          <Cover imageId={value} placeholderIcon={ImagePlus} style={styles[shape]}>
            {previewUri && <Image source={previewUri} alt="" style={StyleSheet.absoluteFill} />}
          </Cover>
        </Touchable>
        <Stack isFlexible={shape === "square"}>
          {isBusy ? (
            <UploadProgress isUploading={isUploading} />
          ) : (
            <View style={styles.links}>
              <Button
                variant="link"
                isCompact
                label={chooseLabel}
                onPress={choosePhoto}
                style={styles.link}
              />
              {value !== null && (
                <Button
                  variant="destructiveLink"
                  isCompact
                  label={t("eventEditing.image.remove")}
                  onPress={() => onChange(null)}
                  style={styles.link}
                />
              )}
            </View>
          )}
        </Stack>
      </Layout>
      {error && !isBusy && (
        <Notice
          tone="error"
          message={formatError(error)}
          action={retryUpload && { label: t("common.retry"), onPress: retryUpload }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  wide: { width: "100%", aspectRatio: 16 / 9, borderRadius: RADII.button },
  square: { width: 88, height: 88, borderRadius: RADII.button },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.lg,
  },
  link: { flexShrink: 1 },
  progress: { paddingVertical: SPACING.xs },
});
