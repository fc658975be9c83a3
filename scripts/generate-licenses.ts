// Writes assets/licenses.json from CREDITS.md and the installed production dependencies.
import fs from "node:fs"
import path from "node:path"

const PROJECT_ROOT = path.resolve(__dirname, "..")
const OUTPUT_PATH = path.join(PROJECT_ROOT, "assets", "licenses.json")

/** Production dependencies that run only during a build. Their own dependencies are skipped too. */
const BUILD_TOOL_PATTERNS = [
  /^@(babel\/(?!runtime$)|bacons\/|config-plugins\/|types\/)/,
  /^@expo\/(cli|config|devtools|dom-webview|env|fingerprint|image-utils|json-file|local-build|log-box|metro|plist|prebuild|spawn)/,
  /^@react-native\/(babel|codegen|community-cli|gradle|metro)/,
  /^(babel-|metro|expo-dev-|expo-build-properties$|expo-modules-autolinking$|hermes-(compiler|parser)$)/,
  /^(commander|debug|react-devtools-core|semver|tinyglobby|ws|yargs)$/,
]
const LICENSE_FILE_PATTERN = /^licen[cs]e/i
const COPYRIGHT_PATTERN = /^\s*(Copyright\b.*(\(c\)|©|\d{4})|©).*$/gim

interface Manifest {
  name: string
  license?: string
  author?: string | { name: string }
  dependencies?: Record<string, string>
}

interface PackageNotice {
  name: string
  license: string
  copyright: string
  /** The paragraphs of the licence file, without its copyright lines. Empty if there is no file. */
  terms: string[]
}

function readManifest(directory: string): Manifest {
  return JSON.parse(
    fs.readFileSync(path.join(directory, "package.json"), "utf8"),
  )
}

/** Resolves `name` as Node does, but without the package's `exports`, which may hide its manifest. */
function findPackageDirectory(name: string, dependent: string): string {
  const directory = path.join(dependent, "node_modules", name)
  if (fs.existsSync(directory)) return directory
  if (dependent === PROJECT_ROOT) {
    throw new Error(`Package name=${name} is not installed. Run: npm ci`)
  }
  return findPackageDirectory(name, path.dirname(dependent))
}

function findRuntimePackageDirectories(): string[] {
  const directories = new Set([PROJECT_ROOT])
  // A Set's iterator also visits the entries that the loop adds.
  for (const directory of directories) {
    Object.keys(readManifest(directory).dependencies ?? {})
      .filter((name) => !BUILD_TOOL_PATTERNS.some((tool) => tool.test(name)))
      .forEach((name) => directories.add(findPackageDirectory(name, directory)))
  }
  return [...directories].slice(1)
}

function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter(Boolean)
}

function readNotice(directory: string): PackageNotice {
  const { name, license, author } = readManifest(directory)
  if (typeof license !== "string") {
    throw new Error(`Package name=${name} declares no license`)
  }
  const text = fs
    .readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => fs.readFileSync(path.join(directory, fileName), "utf8"))
    .join("\n\n")
  const copyrightLines = text.match(COPYRIGHT_PATTERN) ?? []
  const authorName = typeof author === "string" ? author : author?.name
  return {
    name,
    license,
    copyright:
      copyrightLines.map((line) => line.trim()).join("\n") ||
      (authorName ?? "").replace(/\s*[<(].*/, ""),
    terms: splitParagraphs(text.replace(COPYRIGHT_PATTERN, "\n")),
  }
}

/** Returns the rows of the tables in CREDITS.md, whose first columns are work, author and licence. */
function readCredits(): Record<"work" | "author" | "license", string>[] {
  return fs
    .readFileSync(path.join(PROJECT_ROOT, "CREDITS.md"), "utf8")
    .split("\n")
    .filter((line) => line.startsWith("|") && !/^\| (Work|-)/.test(line))
    .map((line) => line.replace(/\[(.+?)\]\(.+?\)/g, "$1").replace(/`/g, ""))
    .map((line) => line.split("|").map((cell) => cell.trim()))
    .map(([, work = "", author = "", license = ""]) => ({
      work,
      author,
      license,
    }))
}

function writeLicenses(): void {
  const noticesByName = new Map(
    findRuntimePackageDirectories()
      .map(readNotice)
      .map((notice) => [notice.name, notice]),
  )
  const notices = [...noticesByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name, "en"),
  )
  // Most packages share their terms, so each distinct paragraph is stored once.
  const paragraphs = [...new Set(notices.flatMap(({ terms }) => terms))]
  const findSharedTerms = (license: string): string[] =>
    notices.find((other) => other.license === license && other.terms.length > 0)
      ?.terms ?? []
  const packages = notices.map(({ terms, ...notice }) => ({
    ...notice,
    paragraphIndexes: (terms.length > 0 ?
      terms
    : findSharedTerms(notice.license)
    ).map((text) => paragraphs.indexOf(text)),
  }))
  const json = JSON.stringify({ credits: readCredits(), packages, paragraphs })
  fs.writeFileSync(OUTPUT_PATH, `${json.replaceAll("},{", "},\n{")}\n`)
  console.log(`Wrote ${packages.length} packages to ${OUTPUT_PATH}`)
}

writeLicenses()
