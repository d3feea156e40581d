import type { DateTimePicker } from "../../src/core/platform/adapters/time";

function showPicker(
  label: "Select time" | "Select date",
  inputProperties: { type: string; value: string; min?: string },
): Promise<string | null> {
  const dialog = document.createElement("dialog");
  dialog.innerHTML = `<form method="dialog">
    <label>${label}<input required></label>
    <button type="reset">Cancel</button>
    <button value="ok">OK</button>
  </form>`;
  const input = Object.assign(dialog.querySelector("input")!, inputProperties);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onreset = () => dialog.close();
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === "ok" ? input.value : null);
    };
  });
}

export const browserDateTimePicker: DateTimePicker = {
  pickTime: ({ initialTime }) => showPicker("Select time", { type: "time", value: initialTime }),
  pickDate: ({ initialDate, minimumDate }) =>
    showPicker("Select date", { type: "date", value: initialDate, min: minimumDate }),
  dismissDialog: async () => document.querySelector("dialog")?.close(),
};
