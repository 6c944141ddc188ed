import {
  DomainError,
  encodeCsvFile,
  tokenizeSearchText,
  type Contract,
  type CsvPage,
  type RequestOf,
} from "@tamani/domain";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import type { z } from "zod";
import { useRuntime } from "@/contexts/runtime";
import { callFunction } from "./callFunction";

const MAX_FILE_NAME_WORD_COUNT = 8;

type ExportContract = Contract<z.ZodType<{ cursor: string | null }>, z.ZodType<CsvPage>>;

interface Download {
  pages: CsvPage[];
  isCancelled: boolean;
}

function createFileName(title: string): string {
  return `${tokenizeSearchText(title).slice(0, MAX_FILE_NAME_WORD_COUNT).join("-")}.csv`;
}

/**
 * Downloads every page of an export, then opens the share sheet with a file named after `title`.
 * After a failure, `start` resumes at the page that failed. Unmounting cancels the export.
 */
export function useCsvExport<C extends ExportContract>(
  contract: C,
  request: Omit<RequestOf<C>, "cursor">,
  title: string,
) {
  const runtime = useRuntime();
  const downloadRef = useRef<Download | null>(null);
  const [progress, setProgress] = useState({ rowCount: 0, totalRowCount: 0 });

  function reportProgress(pages: CsvPage[]) {
    setProgress({
      rowCount: pages.reduce((sum, page) => sum + page.rowCount, 0),
      totalRowCount: pages[0]?.totalRowCount ?? 0,
    });
  }

  async function exportFile(download: Download) {
    const { pages } = download;
    reportProgress(pages);
    while (pages.at(-1)?.nextCursor !== null) {
      const cursor = pages.at(-1)?.nextCursor ?? null;
      pages.push(await callFunction(runtime, contract, { ...request, cursor } as RequestOf<C>));
      if (download.isCancelled) return;
      reportProgress(pages);
    }
    downloadRef.current = null;
    const bytes = encodeCsvFile(pages.map((page) => page.csv));
    await runtime.fileSharing.shareCsv(createFileName(title), bytes).catch((cause: unknown) => {
      throw new DomainError("STORAGE_FAILED", {}, { cause });
    });
  }

  const { mutate, reset, isPending, error } = useMutation({ mutationFn: exportFile });

  useEffect(
    () => () => {
      if (downloadRef.current) downloadRef.current.isCancelled = true;
    },
    [],
  );

  return {
    progress,
    isPending,
    error,
    start: () => mutate((downloadRef.current ??= { pages: [], isCancelled: false })),
    cancel() {
      if (downloadRef.current) downloadRef.current.isCancelled = true;
      downloadRef.current = null;
      reset();
    },
  };
}

export type CsvExport = ReturnType<typeof useCsvExport>;
