import { isDeepStrictEqual } from 'node:util';

import { buildSentDrop } from './factories/drops';
import { buildErrorResponse, mockServer } from './mockServer';

function getDropId(request) {
  return request.route.split('/')[2];
}

/** Serves the draft routes from memory, with the server's rules for revisions. */
export function mockDraftRoutes() {
  const rows = new Map<string, { content: any; revision: number; status: 'draft' | 'sent' }>();

  function getDrop(id: string) {
    const { content, revision, status } = rows.get(id);
    return buildSentDrop({ ...content, id, revision, status });
  }

  function listDrops(status: 'draft' | 'sent') {
    return [...rows.keys()].map(getDrop).filter((drop) => drop.status === status);
  }

  function saveDraft(request) {
    const id = getDropId(request);
    const { revision, ...content } = request.body;
    const row = rows.get(id) ?? { content: null, revision: 0, status: 'draft' };
    if (row.status !== 'draft') {
      return buildErrorResponse(409, 'invalid_drop_status');
    }
    if (!isDeepStrictEqual(row.content, content)) {
      if (row.revision !== revision) {
        return buildErrorResponse(409, 'revision_conflict', { revision: row.revision });
      }
      rows.set(id, { ...row, content, revision: revision + 1 });
    }
    return getDrop(id);
  }

  function sendDrop(request) {
    const row = rows.get(getDropId(request));
    if (row.revision !== request.body.revision) {
      return buildErrorResponse(409, 'revision_conflict', { revision: row.revision });
    }
    row.status = 'sent';
    return getDrop(getDropId(request));
  }

  const handlers = {
    'GET /drops': ({ params }) => ({
      items: listDrops(params.get('status') ?? 'sent'),
      nextCursor: null,
    }),
    'GET /drops/:id': (request) =>
      rows.has(getDropId(request))
        ? getDrop(getDropId(request))
        : buildErrorResponse(404, 'not_found'),
    'PUT /drops/:id': saveDraft,
    'DELETE /drops/:id': (request) => void rows.delete(getDropId(request)),
    'POST /drops/:id/send': sendDrop,
  };
  Object.entries(handlers).forEach(([route, handler]) => mockServer.setResponse(route, handler));

  return {
    listDrops,

    editElsewhere(id: string, changes: object) {
      const row = rows.get(id);
      rows.set(id, { ...row, content: { ...row.content, ...changes }, revision: row.revision + 1 });
    },

    sendElsewhere(id: string) {
      rows.get(id).status = 'sent';
    },

    deleteElsewhere(id: string) {
      rows.delete(id);
    },

    /** Applies the next request to `route`, and then fails it as if the connection had dropped. */
    loseNextResponse(route: keyof typeof handlers) {
      mockServer.setResponse(route, (request) => {
        mockServer.setResponse(route, handlers[route]);
        handlers[route](request);
        throw new TypeError('Network request failed');
      });
    },
  };
}
