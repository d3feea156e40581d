import { formatSpokenTime } from "../../../../src/features/announcement/services/formatSpokenTime";

test.each([
  ["22:00", "It is ten PM"],
  ["00:00", "It is midnight"],
  ["12:00", "It is noon"],
  ["00:05", "It is twelve oh five AM"],
  ["12:30", "It is twelve thirty PM"],
  ["09:47", "It is nine forty-seven AM"],
])("speaks %s in the 12-hour format as %s", (time, expectedText) => {
  expect(formatSpokenTime(time, false)).toBe(expectedText);
});

test.each([
  ["22:00", "It is twenty-two hundred"],
  ["07:00", "It is oh seven hundred"],
  ["00:00", "It is midnight"],
  ["00:01", "It is one minute past midnight"],
  ["00:20", "It is twenty minutes past midnight"],
  ["13:09", "It is thirteen oh nine"],
])("speaks %s in the 24-hour format as %s", (time, expectedText) => {
  expect(formatSpokenTime(time, true)).toBe(expectedText);
});

describe.each([true, false])("with use24h %s", (use24h) => {
  const sentences = Array.from({ length: 1440 }, (_, minute) =>
    formatSpokenTime(new Date(minute * 60_000).toISOString().slice(11, 16), use24h),
  );

  test("uses only words for every minute of the day", () => {
    expect(sentences.filter((sentence) => !/^It is [a-zAPM -]+$/.test(sentence))).toEqual([]);
  });

  test("has a different sentence for every minute of the day", () => {
    expect(new Set(sentences).size).toBe(1440);
  });
});
