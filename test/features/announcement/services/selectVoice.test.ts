import { buildVoice } from "../../../../dev/standins/FakeSpeechEngine";
import { selectVoice } from "../../../../src/features/announcement/services/selectVoice";

test.each([
  ["en-gb-x-gba-local", "female"],
  ["en-gb-x-rjs-local", "male"],
  ["en-us-x-sfg#female_1-local", "female"],
  ["en-us-x-sfg#male_1-local", "male"],
])("recognizes %s as %s", (id, gender) => {
  expect(selectVoice([buildVoice("a-default"), buildVoice(id)], gender, "en-US")).toEqual({
    id,
    isFallback: false,
  });
});

test("falls back to another voice if none has the gender", () => {
  expect(selectVoice([buildVoice("female_1")], "male", "en-US")).toEqual({
    id: "female_1",
    isFallback: true,
  });
});

test("prefers the device's region", () => {
  const voices = [
    buildVoice("en-au-x-aua-local", { language: "en-AU" }),
    buildVoice("en-gb-x-gba-local", { language: "en-GB" }),
  ];

  expect(selectVoice(voices, "female", "en-GB")?.id).toBe("en-gb-x-gba-local");
});

test.each([{ networkConnectionRequired: true }, { notInstalled: true }, { language: "de-DE" }])(
  "never selects a voice with %j",
  (overrides) => {
    expect(selectVoice([buildVoice("female_1", overrides)], "female", "en-US")).toBeNull();
  },
);
