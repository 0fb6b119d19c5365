import { test as baseTest, expect } from '@playwright/test';

/** Every flow fails on an uncaught page error or on a request beyond the preview's own origin. */
export const test = baseTest.extend({
  pageGuard: [
    async ({ context, baseURL }, runTest) => {
      const externalUrls = [];
      const pageErrors = [];
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      await context.route(
        (url) => url.origin !== baseURL,
        (route) => {
          externalUrls.push(route.request().url());
          return route.abort();
        },
      );

      await runTest();

      expect(externalUrls, 'requests beyond the preview origin').toEqual([]);
      expect(pageErrors, 'uncaught page errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
