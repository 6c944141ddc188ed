import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useIsUploadingImage } from "@/lib/imageUpload";
import { ConfirmSheet } from "../ConfirmSheet";

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Set it to leave without a question, for instance after publishing. It is dispatched once. */
  exitAction: NavigationAction | null;
}

/** Asks before the screen closes, whether by its back button, Android's or the iOS swipe. */
export function UnsavedChangesGuard({ hasChanges, exitAction }: UnsavedChangesGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUploadingImage = useIsUploadingImage();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove((hasChanges || isUploadingImage) && !exitAction, ({ data }) =>
    setBlockedAction(data.action),
  );

  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction);
  }, [exitAction, navigation]);

  function discardChanges() {
    setBlockedAction(null);
    // React Navigation does not ask again about an action that this screen has already blocked.
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      title={t("eventEditing.unsaved.title")}
      message={t("eventEditing.unsaved.message")}
      isOpen={blockedAction !== null}
      action={{ label: t("eventEditing.unsaved.discard"), onPress: discardChanges }}
      closeLabel={t("eventEditing.unsaved.stay")}
      onClose={() => setBlockedAction(null)}
    />
  );
}
