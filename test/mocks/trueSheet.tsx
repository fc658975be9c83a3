import { Component } from "react"
import { View } from "react-native"

export { TrueSheetProvider } from "@lodev09/react-native-true-sheet/mock"

/** Unlike the library's mock, it is modal and reports its dismissal. */
export class TrueSheet extends Component {
  async dismiss() {
    this.props.onDidDismiss?.()
  }

  render() {
    return (
      <View testID="sheet" aria-modal>
        {this.props.children}
      </View>
    )
  }
}
