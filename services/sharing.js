const SHARED_DIRECTORY = 'shared';

const EXPORT_FORMATS = {
  json: { apiPath: '/export', mimeType: 'application/json' },
  zip: { apiPath: '/export.zip', mimeType: 'application/zip' },
};

const getSharedPath = (fileName) => `${SHARED_DIRECTORY}/${fileName}`;

/**
 * Hands files to other apps. A receiving app may read its file after the share sheet closes, so
 * files stay until the next launch, deletion or sign-out.
 */
export function createSharing({ device, api }) {
  const writeSharedFile = ({ fileName, bytes }) =>
    device.temporaryFiles.writeFile(getSharedPath(fileName), bytes);

  return {
    async shareBytes({ fileName, bytes, mimeType }) {
      const uri = await writeSharedFile({ fileName, bytes });
      await device.shareFile({ uri, fileName, mimeType });
    },

    async openPdf(pdf) {
      await device.printer.openPdf(await writeSharedFile(pdf));
    },

    /** `format` is a key of EXPORT_FORMATS. `onProgress` receives the byte count so far. */
    async shareExport(format, onProgress) {
      const { apiPath, mimeType } = EXPORT_FORMATS[format];
      const fileName = `Skinloupe export.${format}`;
      const uri = await api.downloadToFile(apiPath, getSharedPath(fileName), onProgress);
      await device.shareFile({ uri, fileName, mimeType });
    },

    removeSharedFiles: () => device.temporaryFiles.removePath(SHARED_DIRECTORY),
  };
}
