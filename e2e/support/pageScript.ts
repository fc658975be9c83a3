import { buildSync } from "esbuild"

/** Bundles a TypeScript module into a classic script for a page. */
export function bundlePageScript(entryPath: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    format: "iife",
    write: false,
  })
  return outputFiles.map((file) => file.text).join("\n")
}
