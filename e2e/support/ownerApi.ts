import type { Page } from "@playwright/test"
import type {
  Account,
  Event,
  EventPage,
  EventType,
  PairingCode,
  RedeemRequest,
  RedeemResponse,
  Station,
} from "../../api/schema"
import type { TestServer } from "./testServer"

/** The server sends one sign-in code per address in this time. */
export const RESEND_DELAY_SEC = 30

/** Calls the API with the token of a signed-in page, without that page's knowledge. */
export class OwnerApi {
  private constructor(
    private readonly server: TestServer,
    private readonly token: string,
  ) {}

  static async create(server: TestServer, page: Page): Promise<OwnerApi> {
    const token = await page.evaluate(() => localStorage.getItem("ownerToken"))
    if (token === null) throw new Error("The page has no ownerToken")
    return new OwnerApi(server, token)
  }

  getAccount(): Promise<Account> {
    return this.sendRequest("GET", "/api/account")
  }

  listStations(): Promise<Station[]> {
    return this.sendRequest("GET", "/api/stations")
  }

  async listEvents(): Promise<Event[]> {
    return (await this.sendRequest<EventPage>("GET", "/api/events")).events
  }

  async disableAlerts(eventTypes: EventType[]): Promise<void> {
    for (const eventType of eventTypes) {
      await this.server.sendRequest("PATCH", "/api/alert-settings", {
        body: { eventType, enabled: false },
        token: this.token,
      })
    }
  }

  /** Pairs a Station that has no device behind it, so it stays offline. */
  async addStation(name: string): Promise<RedeemResponse> {
    const { code } = await this.sendRequest<PairingCode>(
      "POST",
      "/api/pairing-codes",
    )
    const body: RedeemRequest = {
      code,
      name,
      deviceName: "Pixel 6",
      platform: "phone",
    }
    return this.server.sendRequest("POST", "/api/pairing-codes/redeem", {
      body,
    })
  }

  async deleteStations(): Promise<void> {
    for (const { id } of await this.listStations()) {
      await this.sendRequest("DELETE", `/api/stations/${id}`)
    }
  }

  signOut(): Promise<void> {
    return this.sendRequest("POST", "/api/auth/sign-out")
  }

  sendRequest<Body>(
    method: string,
    route: string,
    body?: unknown,
  ): Promise<Body> {
    return this.server.sendRequest(method, route, { body, token: this.token })
  }
}
