import type { ReactElement } from "react"
import type { ScrollViewProps } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"

/** Leaves room for a field's error and the button below it. */
const KEYBOARD_CLEARANCE = 110

/** Keeps the focused field above the keyboard. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...props} />
  )
}
