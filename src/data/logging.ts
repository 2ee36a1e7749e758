export function logFailure(operation: string, error: unknown): void {
  console.warn(`${operation} failed:`, error);
}
