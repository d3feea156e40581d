import type { FilePicker } from "../../src/core/platform/adapters/storage";

export const browserFilePicker: FilePicker = {
  pickFile() {
    const input = Object.assign(document.createElement("input"), { type: "file" });
    return new Promise((resolve) => {
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                sizeBytes: file.size,
                readBytes: async () => new Uint8Array(await file.arrayBuffer()),
              }
            : null,
        );
      };
      input.click();
    });
  },

  async saveJsonFile(fileName, text) {
    const href = `data:application/json;charset=utf-8,${encodeURIComponent(text)}`;
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
    return true;
  },
};
