import Calculator from "lucide-react-native/icons/calculator";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Icon } from "@/components/Icon";
import { Notice } from "@/components/Notice";
import { Row, Stack } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useIsOnline } from "@/lib/network";
import { useRecount, type RecountLine } from "@/lib/voting/ledger";

function isMatch({ votes, recountedVotes }: RecountLine): boolean {
  return votes === recountedVotes;
}

function RecountResult({ lines }: { lines: RecountLine[] }) {
  const { t } = useTranslation();
  return (
    <>
      {lines.every(isMatch) ? (
        <Notice tone="success" icon={CircleCheck} message={t("voting.ledger.recount.match")} />
      ) : (
        <Notice tone="error" message={t("voting.ledger.recount.mismatch")} />
      )}
      {lines.map((line) => (
        <Row key={line.id} accessible>
          <Stack gap="none" isFlexible>
            <Text variant="label">{line.name}</Text>
            <Text variant="caption" color={isMatch(line) ? "secondaryText" : "error"} isTabular>
              {t("voting.ledger.recount.line", {
                votes: line.votes,
                recountedVotes: line.recountedVotes,
              })}
            </Text>
          </Stack>
          {isMatch(line) ? (
            <Icon icon={CircleCheck} color="success" />
          ) : (
            <Icon icon={CircleX} color="error" />
          )}
        </Row>
      ))}
    </>
  );
}

export function RecountCard({ competitionId }: { competitionId: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: lines, error, isPending, mutate } = useRecount(competitionId);
  return (
    <Card title={t("voting.ledger.recount.title")}>
      <Text variant="metadata" color="secondaryText">
        {t("voting.ledger.recount.message")}
      </Text>
      <Button
        variant="secondary"
        icon={Calculator}
        label={t("voting.ledger.recount.start")}
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={() => mutate()}
      />
      <ErrorNotice error={error} />
      {lines && <RecountResult lines={lines} />}
    </Card>
  );
}
