import { logError } from "../../src/core/logging";
import type { AudioStream } from "../../src/core/platform/adapters/media";

/** The element's id is `stream`, so that browser tests can observe it. */
export function createAudioElement(stream: AudioStream): HTMLAudioElement {
  const element = new Audio();
  element.id = stream;
  document.body.append(element);
  return element;
}

export function playAudioElement(element: HTMLAudioElement): void {
  element.play().catch((error: DOMException) => {
    // A later pause or load aborts a pending play.
    if (error.name !== "AbortError") {
      logError(`Playing ${element.src}`, error);
    }
  });
}
