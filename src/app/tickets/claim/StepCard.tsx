import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Card } from "@/components/Card";
import { IconBadge } from "@/components/IconBadge";
import { Row } from "@/components/Stack";
import { Text } from "@/components/Text";

interface StepCardProps {
  icon: LucideIcon;
  heading: string;
  message: string;
  children: ReactNode;
}

/** Its heading is compact, so that the field and its button stay above the keyboard. */
export function StepCard({ icon, heading, message, children }: StepCardProps) {
  return (
    <Card>
      <Row gap="md">
        <IconBadge icon={icon} size={48} />
        <Text role="heading" variant="section">
          {heading}
        </Text>
      </Row>
      <Text color="secondaryText">{message}</Text>
      {children}
    </Card>
  );
}
