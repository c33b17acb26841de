export function libraryRoutes(): void {}
