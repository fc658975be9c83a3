import { randomBytes } from "node:crypto"
import { existsSync } from "node:fs"
import { userInfo } from "node:os"
import { Client } from "pg"

/** The PostgreSQL server to use. The database that the URL names is never touched. */
const POSTGRES_URL = process.env.DATABASE_URL ?? "postgresql:///postgres"
/** Debian keeps the Unix socket in the first directory, and Homebrew in the second. */
const SOCKET_DIRECTORY =
  process.env.POSTGRES_SOCKET_DIRECTORY ??
  (existsSync("/var/run/postgresql") ? "/var/run/postgresql" : "/tmp")

/** A uniquely named database. The server's dev entry creates and migrates it. */
export class TestDatabase {
  readonly name = `sunpatch_e2e_${randomBytes(6).toString("hex")}`

  getUrl(): string {
    return createDatabaseUrl(this.name).href
  }

  /** A URL over the Unix socket, which is reachable from any network namespace. */
  getUnixSocketUrl(): string {
    const { username, password, port } = createDatabaseUrl(this.name)
    const credentials =
      username ? `${username}${password && `:${password}`}@` : ""
    const query = `host=${SOCKET_DIRECTORY}&port=${port || 5432}`
    return `postgresql://${credentials}/${this.name}?${query}`
  }

  create(): Promise<void> {
    return runStatement(`CREATE DATABASE ${this.name}`)
  }

  drop(): Promise<void> {
    return runStatement(`DROP DATABASE IF EXISTS ${this.name} WITH (FORCE)`)
  }
}

async function runStatement(statement: string): Promise<void> {
  const client = new Client(createDatabaseUrl("postgres").href)
  await client.connect()
  try {
    await client.query(statement)
  } finally {
    await client.end()
  }
}

function createDatabaseUrl(databaseName: string): URL {
  // Node's URL parser and pg do not accept SQLAlchemy's "+driver" suffix.
  const url = new URL(POSTGRES_URL.replace(/^[\w+]+:/, "postgresql:"))
  url.pathname = `/${databaseName}`
  // Without a host, libpq uses the Unix socket, whereas pg would use TCP.
  if (!url.hostname && !url.searchParams.has("host")) {
    url.searchParams.set("host", process.env.PGHOST ?? SOCKET_DIRECTORY)
  }
  if (!url.username && !url.searchParams.has("user")) {
    url.searchParams.set("user", process.env.PGUSER ?? userInfo().username)
  }
  return url
}
