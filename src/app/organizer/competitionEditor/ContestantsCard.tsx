import {
  COMPETITION_TEXT_LENGTHS,
  MAX_CONTESTANT_COUNT,
  MIN_CONTESTANT_COUNT,
  type CompetitionForm,
} from "@tamani/domain";
import Plus from "lucide-react-native/icons/plus";
import UserRoundMinus from "lucide-react-native/icons/user-round-minus";
import { Fragment } from "react";
import { useController, useFieldArray, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { IconButton } from "@/components/IconButton";
import { ImageField } from "@/components/ImageField";
import { TextField } from "@/components/TextField";
import { SPACING } from "@/constants/layout";
import { useIsUploadingImage } from "@/lib/imageUpload";
import { createEmptyContestant } from "./form";

interface ContestantFieldsProps {
  control: Control<CompetitionForm>;
  index: number;
  /** Absent while the list has its minimum length. */
  onRemove?: () => void;
}

function ContestantFields({ control, index, onRemove }: ContestantFieldsProps) {
  const { t } = useTranslation();
  const { field: photo } = useController({ control, name: `contestants.${index}.photoImageId` });
  const number = index + 1;
  // An upload reports to its row's index, which a removal would give to another contestant.
  const isUploadingImage = useIsUploadingImage();
  const removeButton = onRemove && (
    <IconButton
      icon={UserRoundMinus}
      isPlain
      color="error"
      label={t("competitionEditing.contestant.remove", { number })}
      isDisabled={isUploadingImage}
      onPress={onRemove}
      style={{ marginRight: -SPACING.sm }}
    />
  );
  return (
    <>
      <TextField
        control={control}
        name={`contestants.${index}.name`}
        label={t("competitionEditing.contestant.name", { number })}
        maxLength={COMPETITION_TEXT_LENGTHS.contestantName}
        autoCapitalize="words"
        autoCorrect={false}
        trailing={removeButton}
      />
      <ImageField
        shape="square"
        label={t("competitionEditing.contestant.photo", { number })}
        value={photo.value}
        onChange={photo.onChange}
      />
    </>
  );
}

export function ContestantsCard({ control }: { control: Control<CompetitionForm> }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: "contestants" });
  return (
    <Card title={t("competitionEditing.sections.contestants")}>
      {fields.map((field, index) => (
        <Fragment key={field.id}>
          {index > 0 && <Divider />}
          <ContestantFields
            control={control}
            index={index}
            onRemove={fields.length > MIN_CONTESTANT_COUNT ? () => remove(index) : undefined}
          />
        </Fragment>
      ))}
      {fields.length < MAX_CONTESTANT_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t("competitionEditing.contestant.add")}
          onPress={() => append(createEmptyContestant())}
        />
      )}
    </Card>
  );
}
