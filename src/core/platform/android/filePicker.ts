import { Directory, File } from "expo-file-system";

import type { FilePicker } from "../adapters/storage";

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && "code" in error && error.code === "ERR_PICKER_CANCELLED") {
      return null;
    }
    throw error;
  }
}

export const filePicker: FilePicker = {
  async pickFile() {
    // Android 9 and earlier do not map .json to a MIME type, so a filter would hide the file.
    const { result: file } = await File.pickFileAsync({ mimeTypes: ["*/*"] });
    if (file === null) {
      return null;
    }
    return {
      sizeBytes: file.size,
      readBytes: () => file.bytes(),
    };
  },

  async saveJsonFile(fileName, text) {
    const directory = await pickDirectory();
    if (directory === null) {
      return false;
    }
    // The document provider appends a number if `fileName` exists.
    directory.createFile(fileName, "application/json").write(text);
    return true;
  },
};
