import type { SharingAdapter } from '../../../../src/platform/sharing';

let sharedUrl = '';

/** The preview downloads a shared or opened file, and copies a shared text. */
export const sharingAdapter: SharingAdapter = {
  async shareFile({ fileName, mimeType, source }) {
    const content =
      'bytes' in source ? source.bytes : await (await fetch(source.uri)).blob();
    URL.revokeObjectURL(sharedUrl);
    sharedUrl = URL.createObjectURL(new Blob([content], { type: mimeType }));
    const link = document.createElement('a');
    link.href = sharedUrl;
    link.download = fileName;
    link.click();
  },
  shareText: text => navigator.clipboard.writeText(text),
  openFile: file => sharingAdapter.shareFile(file),
  deleteSharedCopy: async () => URL.revokeObjectURL(sharedUrl),
};
