import { fileStore } from "@/services/fileStore"
import type { FileUri } from "@/services/fileStoreTypes"
import { Image } from "expo-image"
import { useEffect, useState, type ReactElement } from "react"
import { StyleSheet } from "react-native"

/** Shows an image from the file store, and holds it in memory only while mounted. It fills its parent. */
export function StoredImage({
  path,
  fit,
}: {
  path: string
  fit: "cover" | "contain"
}): ReactElement | null {
  const [loaded, setLoaded] = useState<{ path: string; uri: string } | null>(
    null,
  )

  useEffect(() => {
    // A file that another tab has deleted leaves the placeholder.
    const opening = fileStore.openUri(path).catch((): FileUri | null => null)
    let isCurrent = true
    void opening.then(
      (file) => file && isCurrent && setLoaded({ path, uri: file.uri }),
    )
    return () => {
      isCurrent = false
      void opening.then((file) => file?.release?.())
    }
  }, [path])

  if (loaded?.path !== path) return null
  return (
    <Image
      source={{ uri: loaded.uri }}
      accessibilityLabel=""
      contentFit={fit}
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  )
}
