import { useNavigation, type NavigationProp } from "@react-navigation/native"

/** Returns a function that opens the upgrade screen from any screen of a signed-in owner. */
export function useOpenUpgrade(): () => void {
  const navigation = useNavigation<NavigationProp<{ Upgrade: undefined }>>()
  return () => navigation.navigate("Upgrade")
}
