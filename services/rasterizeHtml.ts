/** 288 dots per inch. */
const PIXEL_RATIO = 3
const JPEG_QUALITY = 0.9

/** Lays `html` out in a hidden frame that runs no script, and returns it as XHTML with its height. */
async function layoutDocument(
  html: string,
  width: number,
): Promise<{ xhtml: string; height: number }> {
  const frame = document.createElement("iframe")
  frame.sandbox.add("allow-same-origin")
  frame.style.cssText = `position:fixed;visibility:hidden;border:0;width:${width}px;height:${2 * width}px`
  frame.srcdoc = html
  try {
    await new Promise((resolve) => {
      frame.onload = resolve
      document.body.append(frame)
    })
    const root = frame.contentDocument?.documentElement
    if (!root) throw new Error("The frame has no contentDocument")
    return {
      xhtml: new XMLSerializer().serializeToString(root),
      height: root.offsetHeight,
    }
  } finally {
    frame.remove()
  }
}

/** Draws a self-contained HTML document `width` CSS pixels wide, and returns a JPEG data URL. */
export async function rasterizeHtml(
  html: string,
  width: number,
): Promise<string> {
  const { xhtml, height } = await layoutDocument(html, width)
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><foreignObject width="100%" height="100%">${xhtml}</foreignObject></svg>`
  const image = new Image()
  // A blob URL with a foreignObject would taint the canvas.
  image.src = `data:image/svg+xml;charset=utf-8,${encodeURIComponent(svg)}`
  await image.decode()

  const canvas = document.createElement("canvas")
  canvas.width = width * PIXEL_RATIO
  canvas.height = height * PIXEL_RATIO
  const context = canvas.getContext("2d")
  if (!context) throw new Error("The canvas has no 2d context")
  // JPEG would turn transparent pixels black.
  context.fillStyle = "white"
  context.fillRect(0, 0, canvas.width, canvas.height)
  context.drawImage(image, 0, 0, canvas.width, canvas.height)
  return canvas.toDataURL("image/jpeg", JPEG_QUALITY)
}
