export async function registerHealthRoute(server) {
  server.get('/health', {config: {access: 'public'}}, async () => {
    await server.services.db.raw('select 1');
    return {status: 'ok'};
  });
}
