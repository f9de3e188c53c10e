/** Saves the content of a `blob:` or `data:` URL as a file. Only `.web.ts` modules may import it. */
export function downloadUrl(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}
