// A browser scrolls the focused field above its keyboard by itself.
export { ScrollView as FormScrollView } from "react-native"
