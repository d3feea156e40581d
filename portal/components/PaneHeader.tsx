import type { ComponentChildren, VNode } from "preact";
import { useEffect, useRef } from "preact/hooks";

interface PaneHeaderProps {
  title: string;
  subtitle?: string | null;
  /** A back or close control. */
  leading?: ComponentChildren;
  /** The pane's actions. */
  children?: ComponentChildren;
}

/** If its pane replaced the focused control, the header takes the focus and scrolls into view. */
export function PaneHeader({ title, subtitle, leading, children }: PaneHeaderProps): VNode {
  const headingRef = useRef<HTMLHeadingElement>(null);

  useEffect(() => {
    if (document.activeElement === document.body) {
      headingRef.current?.focus({ preventScroll: true });
      window.scrollTo(0, 0);
    }
  }, []);

  return (
    <div class="pane-header">
      {leading}
      <div class="pane-title">
        <h2 ref={headingRef} tabIndex={-1}>
          {title}
        </h2>
        {subtitle && <p class="supporting-text">{subtitle}</p>}
      </div>
      {children && <div class="pane-actions">{children}</div>}
    </div>
  );
}
