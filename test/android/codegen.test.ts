import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { generateSpecs } from "../../scripts/android/generateSpecs";
import { readKotlinClass } from "./projectFiles";

const KOTLIN_TYPES: Record<string, string> = { boolean: "Boolean", double: "Double", void: "Unit" };

function toKotlinType(javaType: string): string {
  return KOTLIN_TYPES[javaType] ?? javaType;
}

function listJavaSignatures(source: string): string[] {
  return [...source.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g)].map(([, returnType, name, parameterList]) => {
    const parameters = [...parameterList.matchAll(/(@Nullable )?(\w+) (\w+)/g)].map(
      ([, nullable, type, parameterName]) => `${parameterName}: ${toKotlinType(type)}${nullable ? "?" : ""}`,
    );
    return `${name}(${parameters.join(", ")}): ${toKotlinType(returnType)}`;
  });
}

function listKotlinSignatures(source: string): string[] {
  return [...source.matchAll(/override fun (?!invalidate)(\w+)\(([^)]*)\)(?:: (\w+))?/g)].map(([, name, parameterList, returnType = "Unit"]) => {
    const parameters = parameterList.match(/\w+: \w+\??/g) ?? [];
    return `${name}(${parameters.join(", ")}): ${returnType}`;
  });
}

function generateSpecSources() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "duskdial-codegen-"));
  try {
    return generateSpecs(outputDirectory).map((specPath) => ({
      specName: path.parse(specPath).name,
      javaSource: readFileSync(specPath, "utf8"),
    }));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

describe.each(generateSpecSources())("$specName", ({ specName, javaSource }) => {
  const moduleName = specName.replace(/^Native(\w+)Spec$/, "$1Module");

  test("is implemented with the generated signatures", () => {
    expect(listKotlinSignatures(readKotlinClass(moduleName)).sort()).toEqual(listJavaSignatures(javaSource).sort());
  });

  test("is registered in the package", () => {
    expect(readKotlinClass("DuskdialPackage")).toContain(`${specName}.NAME to ::${moduleName},`);
  });
});
