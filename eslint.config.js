const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];
const TOOLING_PATTERNS = ["**/dev/**", "@test/*", "**/test/**"];
const APP_PATTERNS = [...TOOLING_PATTERNS, "**/functions/src/**", "firebase-admin/*"];
const SHARED_LAYER_PATTERNS = ["@/app/*", "@/components/*", "@/contexts/*", "@/lib/*"];

/** Barrel imports that add thousands of modules to the bundle. */
const BARREL_PACKAGES = [
  "lucide-react-native",
  "date-fns",
  "date-fns/locale",
  "@expo-google-fonts/inter",
];

function restrictImports(files, group) {
  const paths = BARREL_PACKAGES.map((name) => ({ name, allowTypeImports: true }));
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { paths, patterns: [{ group }] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(["dist", "dev/dist", "functions/lib", "dev/functions/lib", "**/.expo"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      // tsc checks these, and the plugin would parse every dependency to do so.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  // Imports run one way: app → components, contexts, lib → services, constants → domain.
  restrictImports(["index.ts", "src/**"], APP_PATTERNS),
  restrictImports(["src/app/**"], [...APP_PATTERNS, "firebase/*"]),
  restrictImports(["src/components/**"], [...APP_PATTERNS, "firebase/*", "@/app/*"]),
  restrictImports(["src/{contexts,lib}/**"], [...APP_PATTERNS, "@/app/*"]),
  restrictImports(
    ["src/{services,constants,locales}/**"],
    [...APP_PATTERNS, ...SHARED_LAYER_PATTERNS],
  ),
  restrictImports(["functions/src/**"], [...TOOLING_PATTERNS, "@/*", "**/src/app/**"]),
  restrictImports(["domain/src/**"], [...APP_PATTERNS, "@/*", "firebase*", "node:*", "react*"]),
]);
