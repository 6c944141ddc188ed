import CircleCheck from "lucide-react-native/icons/circle-check";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useTranslation } from "react-i18next";
import { Card } from "../Card";
import { IconBadge } from "../IconBadge";
import { ProgressBar } from "../ProgressBar";
import { Row } from "../Stack";
import { Text } from "../Text";

interface CancellationProgressCardProps {
  isDone: boolean;
  value: number;
  maxValue: number;
  message: string;
}

export function CancellationProgressCard({
  isDone,
  message,
  ...progress
}: CancellationProgressCardProps) {
  const { t } = useTranslation();
  const title = t(isDone ? "eventEditing.progress.doneTitle" : "eventEditing.progress.title");
  return (
    <Card aria-live="polite" borderColor={isDone ? undefined : "warningFill"}>
      <Row gap="md">
        <IconBadge icon={isDone ? CircleCheck : Hourglass} tone={isDone ? "success" : "warning"} />
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
      </Row>
      {!isDone && <ProgressBar label={title} {...progress} />}
      <Text variant="metadata" color="secondaryText">
        {message}
      </Text>
    </Card>
  );
}
