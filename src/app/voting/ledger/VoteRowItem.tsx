import { formatCode, type Contestant, type VoteRow } from "@tamani/domain";
import { ContestantSummary } from "@/components/ContestantSummary";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";
import { useFormat } from "@/lib/format";

export interface VoteRowItemProps {
  row: VoteRow;
  contestants: Contestant[];
  timeZone: string;
}

export function VoteRowItem({ row, contestants, timeZone }: VoteRowItemProps) {
  const { formatInteger, formatTime } = useFormat();
  const contestant = contestants.find(({ id }) => id === row.contestantId);
  return (
    <Row accessible>
      <ContestantSummary
        contestant={contestant ?? { name: "…", photoImageId: null }}
        photoSize={48}
      >
        <Text variant="caption" color="secondaryText" isTabular>
          {formatCode(row.id)}
        </Text>
        <Text variant="caption" color="secondaryText">
          {formatTime(row.createdAt, timeZone, "shortDateTime")}
        </Text>
      </ContestantSummary>
      <Text variant="cardTitle" color="price" isTabular>
        +{formatInteger(row.count)}
      </Text>
    </Row>
  );
}
