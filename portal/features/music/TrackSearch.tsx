import type { ComponentChildren, VNode } from "preact";
import { useState } from "preact/hooks";

import type { Track } from "../../../src/models/Track";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { SearchField } from "./SearchField";
import { SearchResults } from "./SearchResults";

interface TrackSearchProps {
  /** Shown while the search field is empty. */
  children?: ComponentChildren;
  renderTrack(track: Track): VNode;
}

export function TrackSearch({ children, renderTrack }: TrackSearchProps): VNode {
  const [inputText, setInputText] = useState("");
  const searchText = useDebouncedValue(inputText.trim());
  return (
    <div class="stack">
      <SearchField value={inputText} onChange={setInputText} />
      {searchText ? <SearchResults searchText={searchText} renderTrack={renderTrack} /> : children}
    </div>
  );
}
