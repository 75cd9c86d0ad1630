// Yolkasa-Api lets a phone tell our replies from those of a proxy or a captive portal.
export const API_HEADERS = {'Yolkasa-Api': '1', 'Cache-Control': 'no-store'};

export function addResponseHeaders(server) {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', async (request, reply) => {
    reply.headers(API_HEADERS);
    // A keep-alive connection that becomes idle during shutdown would hold the process open until its timeout.
    if (isClosing) {
      reply.header('Connection', 'close');
    }
  });
}
