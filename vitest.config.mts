import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const folder = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

export default defineConfig({
  resolve: {
    alias: { "@shared": folder("shared"), "@modules": folder("modules"), "@": folder("client") },
  },
  test: {
    include: ["test/**/*.test.ts"],
    // Several files load the real model, and each of those wants two cores and 500 MB.
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 600_000,
  },
});
