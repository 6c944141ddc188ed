import type { FileSharingService } from "@/services/fileSharing";

function downloadFile(fileName: string, content: BlobPart): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
}

/** Downloads what a phone would share. A PDF arrives as the HTML page that the phone prints. */
export const browserFileSharing: FileSharingService = {
  shareCsv: async (fileName, bytes) => downloadFile(fileName, bytes.slice()),
  sharePdf: async (fileName, html) => downloadFile(`${fileName}.html`, html),
};
