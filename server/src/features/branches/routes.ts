export function branchRoutes(): void {}
