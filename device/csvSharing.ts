import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/**
 * Writes the file to the cache, which no backup includes, and opens the share sheet. The receiving
 * app can read the file after the sheet has closed, so it is deleted by the next export instead.
 */
export async function shareCsvFile(fileName: string, text: string): Promise<void> {
  const directory = new Directory(Paths.cache, "exports");
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  const file = new File(directory, fileName);
  file.create();
  await file.write(text);
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
