import { type ReactNode, useEffect } from "react";
import { Keyboard } from "react-native";

import { ModalPortal } from "../../../components/ModalPortal";
import { useBackButton } from "../../../hooks/useBackButton";
import type { AlarmFields } from "../../../models/Alarm";
import { useSoundPreview } from "../hooks/useSoundPreview";
import { RingingView } from "./RingingView";

interface RingingPreviewProps {
  fields: AlarmFields;
  onClose(): void;
}

/** Shows and plays an unsaved alarm. Both buttons only close the preview. */
export function RingingPreview({ fields, onClose }: RingingPreviewProps): ReactNode {
  const playPreview = useSoundPreview();
  useBackButton(true, onClose);

  useEffect(() => {
    Keyboard.dismiss();
    playPreview(fields.soundUri);
  }, [playPreview, fields.soundUri]);

  return (
    <ModalPortal>
      <RingingView alarm={fields} time={fields.time} onSnooze={onClose} onDismiss={onClose} />
    </ModalPortal>
  );
}
