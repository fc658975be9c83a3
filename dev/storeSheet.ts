import {
  CHOICE_LABELS,
  STORE_SHEET_TITLE,
  type ShowStoreSheet,
  type StoreChoice,
} from "./storeSheetTypes"

const DIALOG_STYLE =
  "display: grid; gap: 8px; width: 260px; padding: 20px; border: 0; border-radius: 16px; font: 16px system-ui"
const BUTTON_STYLE = "min-height: 44px; font: inherit"

export const showStoreSheet: ShowStoreSheet = (productId) => {
  const dialog = document.createElement("dialog")
  dialog.style.cssText = DIALOG_STYLE
  dialog.ariaLabel = STORE_SHEET_TITLE
  dialog.append(`${STORE_SHEET_TITLE}: ${productId}`)
  for (const [choice, label] of Object.entries(CHOICE_LABELS)) {
    const button = document.createElement("button")
    button.style.cssText = BUTTON_STYLE
    button.textContent = label
    button.onclick = () => dialog.close(choice)
    dialog.append(button)
  }
  document.body.append(dialog)
  dialog.showModal()

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove()
      // The Escape key leaves `returnValue` empty.
      resolve((dialog.returnValue || "cancelled") as StoreChoice)
    }
  })
}
