import assert from "node:assert/strict"
import path from "node:path"
import { describe, test } from "node:test"
import { Language, type Node, Parser } from "web-tree-sitter"

import { findFiles, PROJECT_ROOT, readText } from "./project"

const LANGUAGES = [
  {
    name: "kotlin",
    extension: ".kt",
    invalidSource: "fun getSize(: Int { return 1",
  },
  {
    name: "swift",
    extension: ".swift",
    invalidSource: "func getSize( -> Int { return 1",
  },
]

function findErrorLines(node: Node): number[] {
  if (!node.hasError && !node.isMissing) return []
  const childLines = node.isError ? [] : node.children.flatMap(findErrorLines)
  return childLines.length > 0 ? childLines : [node.startPosition.row + 1]
}

/** Returns the 1-based line numbers of the syntax errors in `source`. */
async function findSyntaxErrors(
  languageName: string,
  source: string,
): Promise<number[]> {
  await Parser.init()
  const language = await Language.load(
    require.resolve(
      `@repomix/tree-sitter-wasms/out/tree-sitter-${languageName}.wasm`,
    ),
  )
  const tree = new Parser().setLanguage(language).parse(source)
  assert.ok(tree, `The ${languageName} parser returned no tree`)
  return findErrorLines(tree.rootNode)
}

for (const { name, extension, invalidSource } of LANGUAGES) {
  describe(`${name} syntax`, () => {
    const sourcePaths = ["modules", "targets"].flatMap((name) =>
      findFiles(path.join(PROJECT_ROOT, name), extension),
    )

    test("the project has source files", () => {
      assert.notEqual(sourcePaths.length, 0)
    })

    test("the parser reports an invalid sample", async () => {
      assert.notDeepEqual(await findSyntaxErrors(name, invalidSource), [])
    })

    for (const sourcePath of sourcePaths) {
      test(`${path.basename(sourcePath)} parses`, async () => {
        const errorLines = await findSyntaxErrors(name, readText(sourcePath))
        assert.deepEqual(
          errorLines,
          [],
          `Syntax errors in ${sourcePath} on lines ${errorLines}`,
        )
      })
    }
  })
}
