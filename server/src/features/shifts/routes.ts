export function shiftRoutes(): void {}
