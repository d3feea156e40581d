import type { SettingsResponse } from "../../../src/models/PortalApi";
import type { FieldBinding } from "../../components/Row";
import { patchSettings } from "./settingsCommands";

export interface SectionProps {
  settings: SettingsResponse;
}

/** Returns the props that make a row show the setting `name` and save each change. */
export function bindSetting<Name extends keyof SettingsResponse>(
  settings: SettingsResponse,
  name: Name,
): FieldBinding<SettingsResponse[Name]> & { name: Name } {
  return { name, value: settings[name], onChange: (value) => patchSettings({ [name]: value }) };
}
