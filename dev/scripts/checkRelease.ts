// Builds what ships, and fails if it holds development code or cannot run outside this workspace.
import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { parseEnv } from "node:util";
import { LOCAL_ENVIRONMENT } from "./environment";

const MAX_BUNDLE_BYTES = 8_000_000;
const TOOLING_PATH = /^(\.\.\/)*\/?(dev|test|e2e|bench)\//;

const env = {
  ...process.env,
  ...parseEnv(readFileSync(".env.example", "utf8")),
  ...LOCAL_ENVIRONMENT,
};

function runCommand(command: string, cwd = "."): void {
  execSync(command, { cwd, env, stdio: "inherit" });
}

function assertNoToolingSources(sourceMapPath: string, expectedSource: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, "utf8"));
  assert(
    sources.some((source) => source.endsWith(expectedSource)),
    `${sourceMapPath} does not list ${expectedSource}`,
  );
  assert.deepEqual(
    sources.filter((source) => TOOLING_PATH.test(source)),
    [],
    `${sourceMapPath} lists development files`,
  );
}

function checkAppBundles(): void {
  runCommand("expo export --platform ios --platform android --source-maps");
  for (const platform of ["ios", "android"]) {
    const directory = `dist/_expo/static/js/${platform}`;
    const bundlePath = `${directory}/${readdirSync(directory).find((name) => name.endsWith(".hbc"))}`;
    assertNoToolingSources(`${bundlePath}.map`, "/src/app/routes.tsx");
    const byteCount = readFileSync(bundlePath).length;
    console.log(`${platform} Hermes bundle: ${byteCount} bytes`);
    assert(byteCount < MAX_BUNDLE_BYTES, `${bundlePath} exceeds ${MAX_BUNDLE_BYTES} bytes`);
  }
}

/** Repeats what Cloud Build does with the uploaded directory. */
function checkFunctionsBundle(): void {
  runCommand("npm run --silent build:functions");
  assertNoToolingSources("functions/lib/index.js.map", "/createFunctions.ts");
  const directory = mkdtempSync(path.join(tmpdir(), "tamani-functions-"));
  for (const name of ["package.json", "lib"])
    cpSync(`functions/${name}`, path.join(directory, name), { recursive: true });
  runCommand("npm install --omit=dev --no-audit --no-fund --loglevel=error", directory);
  runCommand(
    `node -e "require('sharp'); require('node:assert')(require('.').createOrder)"`,
    directory,
  );
  rmSync(directory, { recursive: true });
  console.log("The functions install and load on their own.");
}

checkAppBundles();
checkFunctionsBundle();
