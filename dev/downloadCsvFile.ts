/** Stands in for the share sheet: the browser saves the file. */
export function downloadCsvFile(fileName: string, text: string): Promise<void> {
  const link = document.createElement("a");
  link.href = `data:text/csv;charset=utf-8,${encodeURIComponent(text)}`;
  link.download = fileName;
  link.click();
  return Promise.resolve();
}
