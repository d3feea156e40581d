import { mdiMusicNote } from "@mdi/js";
import type { VNode } from "preact";
import { useCallback, useEffect, useMemo } from "preact/hooks";

import { getArtwork } from "../../api/endpoints";
import { Icon } from "../../components/Icon";
import { useQuery } from "../../hooks/useQuery";
import { t } from "../../i18n";

/** Fetches the image itself, because an <img> element cannot send the session token. */
export function Artwork({ trackUri }: { trackUri: string | undefined }): VNode {
  const { value: image } = useQuery(
    useCallback(async () => (trackUri ? getArtwork() : null), [trackUri]),
  );
  const imageUrl = useMemo(() => image && URL.createObjectURL(image), [image]);

  useEffect(() => (imageUrl ? () => URL.revokeObjectURL(imageUrl) : undefined), [imageUrl]);

  return (
    <div class="artwork">
      {imageUrl ? <img src={imageUrl} alt={t("now.artwork")} /> : <Icon path={mdiMusicNote} />}
    </div>
  );
}
