/** Stands in for the phone's file system with one Cache Storage cache per user. */
export function openPdfDirectory(userId) {
  const cacheName = `pdfs:${userId}`;
  const findResponse = (key) => caches.match(`/${key}`, { cacheName });

  return {
    hasFile: async (key) => Boolean(await findResponse(key)),
    getFileUri: async (key) => URL.createObjectURL(await (await findResponse(key)).blob()),
    readFile: async (key) => (await findResponse(key)).bytes(),

    async writeFile(key, bytes) {
      const cache = await caches.open(cacheName);
      await cache.put(
        `/${key}`,
        new Response(bytes, { headers: { 'Content-Type': 'application/pdf' } }),
      );
    },

    async deleteFiles(shouldDelete) {
      if (!(await caches.has(cacheName))) return;
      const cache = await caches.open(cacheName);
      for (const request of await cache.keys()) {
        if (shouldDelete(new URL(request.url).pathname.slice(1))) await cache.delete(request);
      }
    },

    deleteAllFiles: () => caches.delete(cacheName),
  };
}
