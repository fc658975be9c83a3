import * as swiftUi from "@expo/ui/swift-ui"
import * as modifiers from "@expo/ui/swift-ui/modifiers"

const createNode = (type, props) => ({ type: type.name, props })

/** The globals of the widget extension's JavaScript runtime. */
const RUNTIME_GLOBALS = {
  ...swiftUi,
  ...modifiers,
  _jsx: createNode,
  _jsxs: createNode,
  _jsxDEV: createNode,
  _jsxFileName: "widget",
}

/** Evaluates a layout string as the extension does, so a reference to anything else throws. */
export function evaluateLayout(layout, props, environment) {
  const createLayout = new Function(
    ...Object.keys(RUNTIME_GLOBALS),
    `return (${layout})`,
  )
  return createLayout(...Object.values(RUNTIME_GLOBALS))(props, environment)
}
