import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { IconButton } from "../IconButton";
import { Row } from "../Stack";
import { Text } from "../Text";

interface FullScreenModalProps {
  isOpen: boolean;
  /** Called by Android's back button. */
  onClose: () => void;
  /** A `Screen` under a `ModalHeader`, mounted only while the modal is open. */
  children: ReactNode;
}

/** A picker that needs its own scrolling or gestures, which a `Sheet` would compete with. */
export function FullScreenModal({ isOpen, onClose, children }: FullScreenModalProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isOpen}
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? "none" : "slide"}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

export function ModalHeader({ title, onClose }: { title: string; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Row justify="space-between">
      <Text role="heading" variant="price">
        {title}
      </Text>
      <IconButton icon={X} label={t("common.close")} onPress={onClose} />
    </Row>
  );
}
