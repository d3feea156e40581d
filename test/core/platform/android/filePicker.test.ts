import { Directory, File } from "expo-file-system";

import { filePicker } from "../../../../src/core/platform/android/filePicker";

jest.mock("expo-file-system", () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: { pickFileAsync: jest.fn() },
}));

const pickDirectory = jest.mocked(Directory.pickDirectoryAsync);

test("reports the size of a file without reading it", async () => {
  const bytes = jest.fn();
  (File.pickFileAsync as jest.Mock).mockResolvedValue({ result: { size: 5_000_000, bytes } });

  expect(await filePicker.pickFile()).toMatchObject({ sizeBytes: 5_000_000 });
  expect(bytes).not.toHaveBeenCalled();
});

test("resolves to false when saving is cancelled", async () => {
  pickDirectory.mockRejectedValue(Object.assign(new Error(), { code: "ERR_PICKER_CANCELLED" }));

  expect(await filePicker.saveJsonFile("backup.json", "{}")).toBe(false);
});

test("rejects when the directory picker fails", async () => {
  pickDirectory.mockRejectedValue(new Error("No activity"));

  await expect(filePicker.saveJsonFile("backup.json", "{}")).rejects.toThrow("No activity");
});
