import type * as ExpoFileSystem from "expo-file-system";
import type * as ExpoSharing from "expo-sharing";
import type { AppServices } from "@/types/services";

type SharingModules = Pick<typeof ExpoFileSystem, "Directory" | "File" | "Paths"> &
  Pick<typeof ExpoSharing, "shareAsync">;

const CSV_TYPES = { mimeType: "text/csv", UTI: "public.comma-separated-values-text" };

/**
 * The file lies in the cache, which no backup includes. The receiving app can read it after the
 * share sheet has closed, so it stays until the next export or `removeCsvFile`.
 */
export function createCsvSharing({
  Directory,
  File,
  Paths,
  shareAsync,
}: SharingModules): Pick<AppServices, "shareCsvFile" | "removeCsvFile"> {
  const getDirectory = () => new Directory(Paths.cache, "exports");

  function removeCsvFile() {
    if (getDirectory().exists) {
      getDirectory().delete();
    }
  }

  async function shareCsvFile(fileName: string, text: string) {
    removeCsvFile();
    getDirectory().create();
    const file = new File(getDirectory(), fileName);
    file.create();
    await file.write(text);
    await shareAsync(file.uri, CSV_TYPES);
  }

  return { shareCsvFile, removeCsvFile };
}
