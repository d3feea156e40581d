import type { FilePicker, PickedFile } from "../../src/core/platform/adapters/storage";
import type { DateTimePicker } from "../../src/core/platform/adapters/time";

/** Each answer is null if the user cancels. */
export class FakeDateTimePicker implements DateTimePicker {
  pickedTime: string | null = null;
  pickedDate: string | null = null;
  dismissCount = 0;

  async pickTime(): Promise<string | null> {
    return this.pickedTime;
  }

  async pickDate(): Promise<string | null> {
    return this.pickedDate;
  }

  async dismissDialog(): Promise<void> {
    this.dismissCount += 1;
  }
}

export class FakeFilePicker implements FilePicker {
  /** Null if the user cancels. */
  pickedBytes: Uint8Array | null = null;
  readonly savedFiles = new Map<string, string>();

  async pickFile(): Promise<PickedFile | null> {
    const bytes = this.pickedBytes;
    return bytes && { sizeBytes: bytes.length, readBytes: async () => bytes };
  }

  async saveJsonFile(fileName: string, text: string): Promise<boolean> {
    this.savedFiles.set(fileName, text);
    return true;
  }
}
