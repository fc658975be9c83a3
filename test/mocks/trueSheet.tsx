import { Component } from "react"
import { View } from "react-native"

export { TrueSheetProvider } from "@lodev09/react-native-true-sheet/mock"

/** As on iOS, a sheet stays presented after its unmount unless it was dismissed. */
export const presentedSheets = new Set()

/** Unlike the library's mock, it is modal and reports its dismissal. */
export class TrueSheet extends Component {
  componentDidMount() {
    presentedSheets.add(this)
  }

  async dismiss() {
    presentedSheets.delete(this)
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
