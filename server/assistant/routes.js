export async function registerAssistantRoutes() {}
