/** The portal PIN of the preview's scenarios and of the tests. The app draws a random one. */
export const TEST_PIN = "2468";
