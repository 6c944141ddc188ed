import { SECOND_MS, type ScanVerdict } from "@tamani/domain";
import { onlineManager, useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useStoredValue } from "@/contexts/runtime";
import type { Door, ScanInput } from "@/lib/door/door";
import { STORED_GATE_NAME } from "@/lib/door/doorSession";
import { createFrameFilter } from "@/lib/door/frameFilter";
import { playHaptic } from "@/services/haptics";

/** An old result must not be taken for that of the next person. */
const RESULT_LIFETIME_MS = 30 * SECOND_MS;

const HAPTICS = {
  admitted: "success",
  alreadyUsed: "warning",
  invalid: "error",
  notListed: "error",
} as const;

export type TicketInput = Omit<ScanInput, "gateName">;

/** Runs one scan at a time. `reconnect` is called after a scan that the server did not answer. */
export function useScanner(door: Door, reconnect: () => unknown) {
  const gateName = useStoredValue(STORED_GATE_NAME);
  const [acceptFrame] = useState(createFrameFilter);
  // Frames arrive faster than renders, so `isPending` would come too late.
  const isScanning = useRef(false);
  const [lateVerdict, setLateVerdict] = useState<ScanVerdict | null>(null);

  function showLateVerdict(verdict: ScanVerdict): void {
    setLateVerdict(verdict);
    playHaptic(HAPTICS[verdict.outcome]);
  }

  const mutation = useMutation({
    mutationFn: (input: TicketInput) => door.scan({ ...input, gateName }, showLateVerdict),
    scope: { id: "scan" },
    onSuccess: ({ outcome }) => playHaptic(HAPTICS[outcome]),
    onError: () => playHaptic("error"),
    onSettled() {
      isScanning.current = false;
      if (onlineManager.isOnline() && !door.getSnapshot().isServerReachable) reconnect();
    },
    gcTime: 0,
  });
  const { reset, mutate } = mutation;
  const result = lateVerdict ?? mutation.data;

  useEffect(() => {
    if (!result) return;
    const timer = setTimeout(() => {
      setLateVerdict(null);
      reset();
    }, RESULT_LIFETIME_MS);
    return () => clearTimeout(timer);
  }, [result, reset]);

  function scanTicket(input: TicketInput): void {
    isScanning.current = true;
    setLateVerdict(null);
    mutate(input);
  }

  function readFrame(value: string, isPaused: boolean): void {
    if (acceptFrame(value, performance.now(), isPaused || isScanning.current))
      scanTicket({ code: { kind: "qr", value } });
  }

  return {
    result,
    error: mutation.error,
    isPending: mutation.isPending,
    scanTicket,
    readFrame,
    retryScan: () => mutation.variables && scanTicket(mutation.variables),
  };
}
