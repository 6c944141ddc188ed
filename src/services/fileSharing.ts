import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

/** Hands a generated file to the system share sheet. `fileName` includes its extension. */
export interface FileSharingService {
  shareCsv(fileName: string, bytes: Uint8Array): Promise<void>;
  sharePdf(fileName: string, html: string): Promise<void>;
}

export const fileSharingService: FileSharingService = {
  async shareCsv(fileName, bytes) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
  },

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },
};
