import { listCaptures, listMainFiles, readKotlinClass, readMainFile } from "./projectFiles";

const manifest = readMainFile("AndroidManifest.xml");
const COMPONENT_PATTERN = /^class (\w+) : (?:Application|ReactActivity|BroadcastReceiver|\w*Service)\(\)/gm;

function getStartTag(name: string): string | undefined {
  return manifest.match(/<[^>]+>/g)?.find((tag) => tag.includes(`android:name="${name}"`));
}

function listRequestedPermissions(): string[] {
  return listCaptures(manifest, /"android\.permission\.(\w+)"/g).filter(
    (name) => !getStartTag(`android.permission.${name}`)?.includes('tools:node="remove"'),
  );
}

test("declares exactly the components that Kotlin defines", () => {
  const componentNames = listMainFiles("java").map(readMainFile).flatMap((source) => {
    const [subpackage] = listCaptures(source, /^package app\.duskdial(\S*)/gm);
    return listCaptures(source, COMPONENT_PATTERN).map((name) => `${subpackage}.${name}`);
  });

  expect(listCaptures(manifest, /android:name="(\.[\w.]+)"/g).sort()).toEqual(componentNames.sort());
});

test.each([...new Set(listCaptures(manifest, /foregroundServiceType="(\w+)"/g))])(
  "requests the permission for the foreground service type %s",
  (serviceType) => {
    const suffix = serviceType.replace(/[A-Z]/g, "_$&").toUpperCase();

    expect(listRequestedPermissions()).toContain(`FOREGROUND_SERVICE_${suffix}`);
  },
);

test.each(listRequestedPermissions())("documents the permission %s", (permission) => {
  expect(readMainFile("../../../../docs/android.md")).toContain(`\`${permission}\``);
});

test.each(["WRITE_EXTERNAL_STORAGE", "SYSTEM_ALERT_WINDOW"])("removes %s", (permission) => {
  expect(getStartTag(`android.permission.${permission}`)).toContain('tools:node="remove"');
});

test("runs only the fallback receiver before the first unlock", () => {
  expect(manifest.match(/<[^>]+directBootAware="true"[^>]*>/g)).toEqual([getStartTag(".alarm.FallbackAlarmReceiver")]);
});

test.each(["FallbackAlarmReceiver", "SystemEventReceiver"])("filters the system actions that %s handles", (className) => {
  const [element] = listCaptures(manifest, new RegExp(`${className}"(.*?)</receiver>`, "gs"));
  const handledActions = listCaptures(readKotlinClass(className), /(?:Intent|AlarmManager)\.ACTION_(\w+)/g)
    // The value of Intent.ACTION_TIME_CHANGED differs from its name.
    .map((action) => (action === "TIME_CHANGED" ? "TIME_SET" : action));

  expect(listCaptures(element, /\.action\.(\w+)"/g).sort()).toEqual(handledActions.sort());
});

test("gives the alarm service a type that may start after a boot", () => {
  expect(getStartTag("app.notifee.core.ForegroundService")).toContain('"systemExempted"');
});

test("makes speech engines visible to the app", () => {
  expect(manifest).toMatch(/<queries>.*TTS_SERVICE.*<\/queries>/s);
});

test("disables backups", () => {
  expect(getStartTag(".MainApplication")).toContain('android:allowBackup="false"');
});
