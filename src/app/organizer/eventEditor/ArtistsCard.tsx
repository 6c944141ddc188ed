import { EVENT_TEXT_LENGTHS, MAX_ARTIST_COUNT, type EventForm } from "@tamani/domain";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useFieldArray, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";

export function ArtistsCard({ control }: { control: Control<EventForm> }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "artists" });
  return (
    <Card title={t("eventEditing.sections.artists")}>
      {fields.length === 0 && (
        <Text variant="metadata" color="secondaryText">
          {t("eventEditing.artists.hint")}
        </Text>
      )}
      {fields.map(({ id }, index) => (
        <TextField
          key={id}
          control={control}
          name={`artists.${index}.name`}
          label={t("eventEditing.artists.label", { number: index + 1 })}
          maxLength={EVENT_TEXT_LENGTHS.artist}
          autoCapitalize="words"
          autoCorrect={false}
          frameStyle={styles.frame}
          trailing={
            <IconButton
              icon={X}
              isPlain
              color="secondaryText"
              label={t("eventEditing.artists.remove", { number: index + 1 })}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {fields.length < MAX_ARTIST_COUNT && (
        <Button
          variant="secondary"
          isCompact
          icon={Plus}
          label={t("eventEditing.artists.add")}
          onPress={() => append({ name: "" })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ frame: { paddingRight: 0 } });
