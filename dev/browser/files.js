const temporaryUrls = [];

async function writeTemporaryFile({ mimeType, bytes }) {
  const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  temporaryUrls.push(url);
  return url;
}

async function downloadFile(file) {
  const link = document.createElement('a');
  link.href = await writeTemporaryFile(file);
  link.download = file.fileName;
  link.click();
  return 'saved';
}

/** Stands in for the directory picker and the share sheet, both with a browser download. */
export const files = {
  writeTemporaryFile,
  saveFile: downloadFile,
  shareFile: downloadFile,
  deleteTemporaryFiles: async () => temporaryUrls.splice(0).forEach(URL.revokeObjectURL),
};
