import { device } from "../fakes/device"

const joinUri = (parts) => parts.map((part) => part.uri ?? part).join("/")

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(parts)
  }

  get exists() {
    return device.directories.has(this.uri)
  }

  create({ intermediates, idempotent } = {}) {
    if (this.exists && idempotent) return
    if (this.exists) throw new Error(`${this.uri} exists`)
    const parent = new File(this.uri).parentDirectory
    if (!parent.exists) {
      if (!intermediates) throw new Error(`${parent.uri} does not exist`)
      parent.create({ intermediates })
    }
    device.directories.add(this.uri)
  }

  list() {
    assertExists(this)
    return [...device.files.keys()]
      .map((uri) => new File(uri))
      .filter((file) => file.parentDirectory.uri === this.uri)
  }

  delete() {
    assertExists(this)
    for (const entries of [device.files, device.directories]) {
      for (const uri of [...entries.keys()]) {
        if (`${uri}/`.startsWith(`${this.uri}/`)) entries.delete(uri)
      }
    }
  }
}

/** Like the library, it throws for a missing source or directory and for an existing destination. */
export class File {
  constructor(...parts) {
    this.uri = joinUri(parts)
  }

  get name() {
    return this.uri.split("/").at(-1)
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf("/")))
  }

  get exists() {
    return device.files.has(this.uri)
  }

  get size() {
    return device.files.get(this.uri)?.length ?? 0
  }

  async bytes() {
    assertExists(this)
    return device.files.get(this.uri)
  }

  write(bytes) {
    assertExists(this.parentDirectory)
    device.files.set(this.uri, Uint8Array.from(bytes))
  }

  delete() {
    assertExists(this)
    device.files.delete(this.uri)
  }

  async copy(destination, { overwrite } = {}) {
    if (destination.exists && !overwrite) {
      throw new Error(`${destination.uri} exists`)
    }
    assertExists(destination.parentDirectory)
    device.files.set(destination.uri, await this.bytes())
  }

  async move(destination, options) {
    await this.copy(destination, options)
    this.delete()
    this.uri = destination.uri
  }
}

function assertExists({ exists, uri }) {
  if (!exists) throw new Error(`${uri} does not exist`)
}

export const Paths = {
  cache: new Directory("file:///cache"),
  document: new Directory("file:///document"),
  get availableDiskSpace() {
    return device.availableDiskSpace
  },
}
