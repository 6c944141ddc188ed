import { MAX_NUMBER_TEXT_LENGTH, MAX_VOTE_PACK_COUNT, type CompetitionForm } from "@tamani/domain";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useFieldArray, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { SPACING } from "@/constants/layout";
import { createEmptyVotePack } from "./form";

export function VotePacksCard({ control }: { control: Control<CompetitionForm> }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "votePacks" });
  return (
    <Card title={t("competitionEditing.sections.votePacks")}>
      <Text variant="metadata" color="secondaryText">
        {t("competitionEditing.votePack.hint")}
      </Text>
      {fields.map((field, index) => (
        <Row key={field.id} align="flex-start">
          {(["votes", "price"] as const).map((name) => (
            <View key={name} style={styles[name]}>
              <TextField
                control={control}
                name={`votePacks.${index}.${name}`}
                label={t(`competitionEditing.votePack.${name}`)}
                aria-label={t(`competitionEditing.votePack.${name}Label`, { number: index + 1 })}
                maxLength={MAX_NUMBER_TEXT_LENGTH}
                inputMode="numeric"
              />
            </View>
          ))}
          {fields.length > 1 && (
            <IconButton
              icon={Trash}
              isPlain
              color="error"
              label={t("competitionEditing.votePack.remove", { number: index + 1 })}
              onPress={() => remove(index)}
              style={styles.removeButton}
            />
          )}
        </Row>
      ))}
      {fields.length < MAX_VOTE_PACK_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t("competitionEditing.votePack.add")}
          onPress={() => append(createEmptyVotePack())}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  votes: { flex: 2 },
  price: { flex: 3 },
  // Level with the inputs, under their labels.
  removeButton: { marginTop: SPACING.xl + SPACING.xs, marginHorizontal: -SPACING.sm },
});
