import type {BackupFiles} from '../../src/services/types';

/** A real download and a real file input. */
export const browserBackupFiles: BackupFiles = {
  async saveFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([text], {type: 'application/json'}),
    );
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
    return 'saved';
  },

  pickFile() {
    return new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'application/json,.json';
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(
          file ? {byteCount: file.size, readText: () => file.text()} : null,
        );
      };
      input.click();
    });
  },
};
