import { Fragment, type ReactElement } from 'react';

import { CollectionProvider } from '@/contexts/collection-context';
import type { Item } from '@/services/api/generated';
import { ItemCache } from '@/services/collection/item-cache';
import { UserStorage } from '@/services/user-storage';
import { apiMock, createNetworkError } from '@/test/api-mock';
import { buildAccount } from '@/test/builders/account';
import { FakeItemServer } from '@/test/fake-item-server';
import { getIsConnected } from '@/test/fake-net-info';
import { renderWithProviders, type RenderOptions } from '@/test/render';

export interface CollectionRenderOptions extends RenderOptions {
  /** The items on the server. */
  items?: Item[];
  /** Pass false for a device that has never synced. */
  isCached?: boolean;
  /** The time of the cached sync, in epoch milliseconds. */
  syncedAt?: number;
}

function replyIfConnected(getBody) {
  return async (request) => {
    if (!getIsConnected()) {
      throw createNetworkError();
    }
    return [200, getBody(request)];
  };
}

/** Answers `GET /items` and `PUT /items/{id}`, unless the test has already mocked the route. */
function mockItemRoutes(server: FakeItemServer) {
  apiMock.onGet(/^\/items$/).reply(replyIfConnected(({ params }) => server.listItems(params)));
  apiMock
    .onPut(/^\/items\/[^/]+$/)
    .reply(
      replyIfConnected(({ url, data }) => server.updateItem(url.split('/')[2], JSON.parse(data))),
    );
}

/** `renderWithProviders` inside a `CollectionProvider` that syncs with the returned `server`. */
export async function renderWithCollection(
  element: ReactElement,
  options: CollectionRenderOptions = {},
) {
  const {
    items = [],
    isCached = true,
    syncedAt = Date.now(),
    wrapper: Wrapper = Fragment,
    ...renderOptions
  } = options;
  const server = new FakeItemServer(items, options.account?.currency);
  mockItemRoutes(server);
  if (isCached) {
    const cache = new ItemCache(new UserStorage(buildAccount(options.account).id), server.currency);
    cache.applyPage(server.listItems(), syncedAt);
    await cache.flush();
  }

  const result = await renderWithProviders(element, {
    ...renderOptions,
    wrapper: ({ children }) => (
      <CollectionProvider>
        <Wrapper>{children}</Wrapper>
      </CollectionProvider>
    ),
  });
  return { ...result, server };
}
