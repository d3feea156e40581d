import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACE } from "../../../app/spacing";
import { ActionButton } from "../../../components/ActionButton";
import { ListCard } from "../../../components/Card";
import { ModalPortal } from "../../../components/ModalPortal";
import { RadioRow } from "../../../components/RadioRow";
import { RowGroup } from "../../../components/RowGroup";
import { ScreenFrame } from "../../../components/ScreenFrame";
import { PaneRow, ScrollPane } from "../../../components/ScrollPane";
import { SearchField } from "../../../components/SearchField";
import { StateMessage } from "../../../components/StateMessage";
import { useBackButton } from "../../../hooks/useBackButton";
import { useIsTwoPane } from "../../../hooks/useIsTwoPane";
import { getToneId, getToneUri, TONE_IDS } from "../../../models/Tone";
import { MediaPermissionGate } from "../../library/components/MediaPermissionGate";
import { TrackSearchResults } from "../../library/components/TrackSearchResults";
import { useMediaPermission } from "../../library/hooks/useMediaPermission";
import { useSoundPreview } from "../hooks/useSoundPreview";

interface SoundChoiceProps {
  soundUri: string | null;
  onChange(soundUri: string | null): void;
}

interface SoundDialogProps extends SoundChoiceProps {
  soundName: string | null;
  onClose(): void;
}

const SEARCH_PANE_WEIGHT = 1.7;

/** Mounted by the first typed character, which is when the media permission is first needed. */
function TrackChoices({
  query,
  soundUri,
  onChange,
}: SoundChoiceProps & { query: string }): ReactNode {
  return (
    <MediaPermissionGate status={useMediaPermission()}>
      <TrackSearchResults
        query={query}
        renderTrack={({ uri, title, artist }) => (
          <RadioRow
            title={title}
            description={artist ?? ""}
            isChecked={uri === soundUri}
            onPress={() => onChange(uri)}
          />
        )}
      />
    </MediaPermissionGate>
  );
}

/** A full-screen dialog. Choosing a tone or a track also plays it. */
export function SoundDialog({
  soundUri,
  soundName,
  onChange,
  onClose,
}: SoundDialogProps): ReactNode {
  const { t } = useTranslation();
  const isTwoPane = useIsTwoPane();
  const playPreview = useSoundPreview();
  const [query, setQuery] = useState("");
  const selectedToneId = getToneId(soundUri);
  const isSearching = query.trim() !== "";
  useBackButton(true, onClose);

  function selectSound(uri: string | null): void {
    onChange(uri);
    playPreview(uri);
  }

  const savedChoices = (
    <ScrollPane>
      <RowGroup title={t("alarm.builtInTones")}>
        {TONE_IDS.map((toneId) => (
          <RadioRow
            key={toneId}
            title={t(`alarm.tones.${toneId}`)}
            isChecked={toneId === selectedToneId}
            onPress={() => selectSound(getToneUri(toneId))}
          />
        ))}
      </RowGroup>
      {!selectedToneId && soundName !== null && (
        <RowGroup title={t("alarm.yourMusic")}>
          <RadioRow title={soundName} isChecked onPress={() => selectSound(soundUri)} />
        </RowGroup>
      )}
    </ScrollPane>
  );
  const searchResults = (
    <ListCard>
      {isSearching ? (
        <TrackChoices query={query} soundUri={soundUri} onChange={selectSound} />
      ) : (
        <ScrollPane>
          <StateMessage
            icon="music-note-outline"
            title={t("alarm.searchPrompt")}
            description={t("library.searchDescription")}
          />
        </ScrollPane>
      )}
    </ListCard>
  );

  return (
    <ModalPortal>
      <View role="dialog" aria-modal style={StyleSheet.absoluteFill}>
        <ScreenFrame
          title={t("alarm.sound")}
          onBack={onClose}
          actions={<ActionButton mode="contained" label={t("common.done")} onPress={onClose} />}
        >
          <PaneRow>
            {isTwoPane && savedChoices}
            <View style={styles.searchPane}>
              <SearchField label={t("library.searchLabel")} value={query} onChange={setQuery} />
              {isTwoPane || isSearching ? searchResults : savedChoices}
            </View>
          </PaneRow>
        </ScreenFrame>
      </View>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  searchPane: { flex: SEARCH_PANE_WEIGHT, gap: SPACE.lg },
});
