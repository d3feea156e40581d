import { mdiClose, mdiMagnify } from "@mdi/js";
import type { VNode } from "preact";
import { useRef } from "preact/hooks";

import { MAX_QUERY_LENGTH } from "../../../src/models/Track";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { t } from "../../i18n";

interface SearchFieldProps {
  value: string;
  onChange(value: string): void;
}

/** Results appear while typing, so Enter must not submit a surrounding dialog. */
function preventImplicitSubmit(event: KeyboardEvent): void {
  if (event.key === "Enter") {
    event.preventDefault();
  }
}

export function SearchField({ value, onChange }: SearchFieldProps): VNode {
  const inputRef = useRef<HTMLInputElement>(null);

  function clearSearch(): void {
    onChange("");
    inputRef.current?.focus();
  }

  return (
    <div class="search-field">
      <Icon path={mdiMagnify} />
      <input
        ref={inputRef}
        type="search"
        aria-label={t("music.search")}
        placeholder={t("music.search")}
        maxLength={MAX_QUERY_LENGTH}
        value={value}
        onInput={(event) => onChange(event.currentTarget.value)}
        onKeyDown={preventImplicitSubmit}
      />
      {value && <IconButton icon={mdiClose} label={t("music.clearSearch")} onClick={clearSearch} />}
    </div>
  );
}
