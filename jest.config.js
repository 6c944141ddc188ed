const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@rnmapbox",
  "@shopify",
  "lucide-react-native",
  "standard-navigation",
  "firebase/",
  "@firebase",
  "@noble",
  "@scure",
  "p-map",
  "p-retry",
  "is-network-error",
];

const sharedOptions = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@test/(.*)$": "<rootDir>/test/$1" },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`],
};

function createNodeProject(displayName, testMatch) {
  const presets = [["babel-preset-expo", { enableBabelRuntime: false }]];
  return {
    ...sharedOptions,
    displayName,
    testMatch,
    transform: { "\\.[jt]s$": ["babel-jest", { configFile: false, presets }] },
  };
}

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/src/**/*.test.ts?(x)", "<rootDir>/index.test.tsx"],
    resolver: "react-native-worklets/jest/resolver",
    transform: { "\\.mjs$": "babel-jest" },
    setupFilesAfterEnv: ["<rootDir>/test/app/setup.ts"],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject("domain", ["<rootDir>/domain/src/**/*.test.ts"]),
    createNodeProject("functions", ["<rootDir>/functions/src/**/*.test.ts"]),
    createNodeProject("rules", ["<rootDir>/test/rules/*.test.ts"]),
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
