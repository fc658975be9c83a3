import { Alert } from "react-native"
import {
  CHOICE_LABELS,
  STORE_SHEET_TITLE,
  type ShowStoreSheet,
  type StoreChoice,
} from "./storeSheetTypes"

/** Android shows only the first three buttons; a tap outside the alert cancels there. */
export const showStoreSheet: ShowStoreSheet = (productId) =>
  new Promise((resolve) => {
    const buttons = Object.entries(CHOICE_LABELS).map(([choice, text]) => ({
      text,
      onPress: () => resolve(choice as StoreChoice),
    }))
    Alert.alert(STORE_SHEET_TITLE, productId, buttons, {
      cancelable: true,
      onDismiss: () => resolve("cancelled"),
    })
  })
