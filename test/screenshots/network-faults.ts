import type { Page } from '@playwright/test';

const LISTEN_URL = /Firestore\/Listen\/channel/;

function encodeQuery(collectionId: string): string {
  return encodeURIComponent(`"collectionId":"${collectionId}"`);
}

/** Faults in this page's requests only, which leave the other sequences unaffected. */
export class NetworkFaults {
  constructor(private readonly page: Page) {}

  async setOffline(isOffline = true): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  async stallCall(functionName: string): Promise<void> {
    await this.page.route(`**/${functionName}`, () => undefined);
  }

  async failCall(functionName: string): Promise<void> {
    await this.page.route(`**/${functionName}`, (route) => route.abort());
  }

  /** Later queries stall too, because Firestore sends them in order. */
  async stallQuery(collectionId: string): Promise<void> {
    await this.page.route(LISTEN_URL, async (route) => {
      if (!route.request().postData()?.includes(encodeQuery(collectionId))) await route.fallback();
    });
  }

  /** Redirects the query to an undefined collection, which the security rules refuse. */
  async failQuery(collectionId: string): Promise<void> {
    await this.page.route(LISTEN_URL, (route) => {
      const body = route.request().postData();
      return route.fallback({
        postData: body?.replaceAll(encodeQuery(collectionId), encodeQuery('undefined')),
      });
    });
  }
}
