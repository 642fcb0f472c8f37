/** Starts a browser download, which stands in for the phone's Share sheet. */
export function saveBlobAsFile(blob, fileName) {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(blob);
  anchor.download = fileName;
  anchor.click();
}
