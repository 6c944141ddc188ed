import { useIsFocused } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import Keyboard from "lucide-react-native/icons/keyboard";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/Button";
import { Row, Stack } from "@/components/Stack";
import { SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/contexts/theme";
import type { Door } from "@/lib/door/door";
import type { ListState } from "@/lib/door/doorList";
import type { DoorStatus } from "@/lib/door/doorSession";
import { Camera, Viewfinder } from "./Camera";
import { CameraPrompt } from "./CameraPrompt";
import { CodeSheet } from "./CodeSheet";
import { GateSheet } from "./GateSheet";
import { Counters, ListStatus } from "./ListStatus";
import { FailureBlock, ResultBlock, WaitingBlock } from "./ResultBlock";
import { ScannerHeader } from "./ScannerHeader";
import { SearchSheet } from "./SearchSheet";
import { useCameraAccess } from "./useCameraAccess";
import { useScanner, type TicketInput } from "./useScanner";

interface ScannerProps {
  door: Door;
  status: DoorStatus;
  listState: ListState;
}

export function Scanner({ door, status, listState }: ScannerProps) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { access, requestAccess, reportFailure } = useCameraAccess();
  const { result, error, isPending, ...scanner } = useScanner(door, status.refresh);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [openSheet, setOpenSheet] = useState<"code" | "search" | "gate" | null>(null);
  const { event } = listState;
  const hasCamera = access === "granted";
  const hasScan = isPending || result !== undefined || error !== null;
  const closeSheet = () => setOpenSheet(null);

  function submitTicket(input: TicketInput): void {
    closeSheet();
    scanner.scanTicket(input);
  }

  function renderOutcome() {
    if (result) return <ResultBlock result={result} timeZone={event.timeZone} />;
    if (error) return <FailureBlock error={error} onRetry={scanner.retryScan} />;
    return (hasCamera || isPending) && <WaitingBlock isChecking={isPending} />;
  }

  return (
    <View style={styles.page}>
      {hasCamera && isFocused && (
        <Camera
          isTorchOn={isTorchOn}
          onFrame={(value) => scanner.readFrame(value, openSheet !== null)}
          onFailure={reportFailure}
        />
      )}
      <Stack
        isFlexible
        style={[
          styles.controls,
          { paddingTop: insets.top + SPACING.sm, paddingBottom: insets.bottom + SPACING.lg },
        ]}
      >
        <ScannerHeader
          eventTitle={event.title}
          onEditGate={() => setOpenSheet("gate")}
          torch={hasCamera ? { isOn: isTorchOn, onToggle: () => setIsTorchOn(!isTorchOn) } : null}
        />
        <ScrollView contentContainerStyle={styles.scanArea}>
          <Counters status={status} listState={listState} />
          {hasCamera || access === "loading" ? (
            <Viewfinder />
          ) : (
            <CameraPrompt access={access} isCompact={hasScan} onRequest={requestAccess} />
          )}
          {renderOutcome()}
        </ScrollView>
        <Row align="stretch">
          <Button
            variant="secondary"
            icon={Keyboard}
            label={t("door.code.open")}
            onPress={() => setOpenSheet("code")}
            style={[styles.action, styles.wrappingAction]}
          />
          <Button
            variant="secondary"
            icon={Search}
            label={t("door.search.open")}
            onPress={() => setOpenSheet("search")}
            style={styles.action}
          />
        </Row>
        <ListStatus status={status} listState={listState} />
      </Stack>
      <CodeSheet isOpen={openSheet === "code"} onClose={closeSheet} onSubmit={submitTicket} />
      <SearchSheet
        event={event}
        isOpen={openSheet === "search"}
        onClose={closeSheet}
        onSubmit={submitTicket}
      />
      <GateSheet isOpen={openSheet === "gate"} onClose={closeSheet} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.night },
  controls: { paddingHorizontal: SPACING.lg },
  scanArea: { flexGrow: 1, gap: SPACING.md },
  action: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  // Of the two labels, only this one has several words.
  wrappingAction: { flexShrink: 1 },
}));
