import { mdiChevronLeft, mdiChevronRight } from "@mdi/js";
import type { ComponentChildren, VNode } from "preact";
import { useRef } from "preact/hooks";

import { PAGE_SIZE } from "../api/endpoints";
import { t } from "../i18n";
import { IconButton } from "./IconButton";

interface PagedListProps {
  page: { offset: number; totalCount: number };
  /** The rows of `page`. */
  children: ComponentChildren;
  onOffsetChange(offset: number): void;
}

export function PagedList({
  page: { offset, totalCount },
  children,
  onOffsetChange,
}: PagedListProps): VNode {
  const listRef = useRef<HTMLDivElement>(null);
  const endOffset = Math.min(offset + PAGE_SIZE, totalCount);

  function showPage(pageOffset: number): void {
    onOffsetChange(pageOffset);
    listRef.current?.scrollIntoView();
  }

  return (
    <div ref={listRef} class="paged-list">
      {children}
      {(offset > 0 || endOffset < totalCount) && (
        <div class="pager">
          <IconButton
            icon={mdiChevronLeft}
            label={t("common.previousPage")}
            disabled={offset === 0}
            onClick={() => showPage(offset - PAGE_SIZE)}
          />
          <span class="supporting-text" aria-live="polite">
            {t("common.pageRange", { first: offset + 1, last: endOffset, total: totalCount })}
          </span>
          <IconButton
            icon={mdiChevronRight}
            label={t("common.nextPage")}
            disabled={endOffset === totalCount}
            onClick={() => showPage(endOffset)}
          />
        </div>
      )}
    </div>
  );
}
