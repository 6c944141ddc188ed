import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from "expo-camera";
import { LinearGradient } from "expo-linear-gradient";
import { useCallback, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { THEMES } from "@/constants/colors";

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };

const { night, white } = THEMES.dark.colors;
/** Keeps the controls readable over any picture. */
const SCRIM_COLORS = [
  `${night}F2`,
  `${night}CC`,
  `${night}26`,
  `${night}26`,
  `${night}F2`,
] as const;
const SCRIM_STOPS = [0, 0.13, 0.24, 0.55, 0.9] as const;

const CORNERS_PATH =
  "M3 54V25A22 22 0 0 1 25 3H54 M186 3H215A22 22 0 0 1 237 25V54 " +
  "M237 186V215A22 22 0 0 1 215 237H186 M54 237H25A22 22 0 0 1 3 215V186";

interface CameraProps {
  isTorchOn: boolean;
  /** Called for every frame that shows a QR code. */
  onFrame: (value: string) => void;
  onFailure: () => void;
}

/** Fills the screen behind the controls. */
export function Camera({ isTorchOn, onFrame, onFailure }: CameraProps) {
  // The camera's reading loop may keep the callback that it started with.
  const latestOnFrame = useRef(onFrame);
  useEffect(() => {
    latestOnFrame.current = onFrame;
  });
  const readBarcode = useCallback(
    ({ data }: BarcodeScanningResult) => latestOnFrame.current(data),
    [],
  );
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <CameraView
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={BARCODE_SETTINGS}
        onBarcodeScanned={readBarcode}
        onMountError={onFailure}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={SCRIM_STOPS}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** Four corners that shrink to the height that the controls leave. */
export function Viewfinder() {
  return (
    <View aria-hidden style={styles.area}>
      <View style={styles.frame}>
        <Svg width="100%" height="100%" viewBox="0 0 240 240" style={StyleSheet.absoluteFill}>
          <Path d={CORNERS_PATH} stroke={white} strokeWidth={5} strokeLinecap="round" fill="none" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: "center", justifyContent: "center" },
  frame: { flex: 1, width: 248, maxHeight: 248 },
});
