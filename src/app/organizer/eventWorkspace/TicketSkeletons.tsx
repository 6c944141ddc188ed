import { Card } from "@/components/Card";
import { Skeleton } from "@/components/Skeleton";
import { Row, Stack } from "@/components/Stack";
import { RADII } from "@/constants/layout";

const ROW_COUNT = 4;

/** The placeholder of a list of cards with a holder's name, a pill and a line of detail. */
export function TicketSkeletons() {
  return (
    <Stack>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index}>
          <Row justify="space-between">
            <Skeleton width="50%" height={16} />
            <Skeleton width={72} height={20} radius={RADII.pill} />
          </Row>
          <Skeleton width="70%" />
        </Card>
      ))}
    </Stack>
  );
}
