export function leaveRoutes(): void {}
