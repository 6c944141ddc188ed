import type { Contestant } from "@tamani/domain";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { RADII } from "@/constants/layout";
import { useIsWindowNarrow } from "@/lib/narrowWindow";
import { Cover } from "../Cover";
import { Row, Stack } from "../Stack";
import { Text } from "../Text";

interface ContestantSummaryProps {
  contestant: Pick<Contestant, "name" | "photoImageId">;
  photoSize?: number;
  /** The lines under the name. */
  children?: ReactNode;
}

/** A contestant's photo and name. It fills the remaining width of a row. */
export function ContestantSummary({
  contestant,
  photoSize = 56,
  children,
}: ContestantSummaryProps) {
  const nameVariant = useIsWindowNarrow() ? "label" : "control";
  return (
    <Row gap="md" isFlexible>
      <Cover
        imageId={contestant.photoImageId}
        placeholderIcon={UserRound}
        style={{ width: photoSize, height: photoSize, borderRadius: RADII.button }}
      />
      <Stack gap="none" isFlexible>
        <Text variant={nameVariant} weight="bold" numberOfLines={3}>
          {contestant.name}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}
