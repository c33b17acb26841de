export function scheduleRoutes(): void {}
