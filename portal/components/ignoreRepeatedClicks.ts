/** The second click of a double click would act on whatever the first one put in its place. */
export function ignoreRepeatedClicks(onClick?: () => void): (event: MouseEvent) => void {
  return ({ detail: clickCount }) => {
    if (clickCount < 2) {
      onClick?.();
    }
  };
}
