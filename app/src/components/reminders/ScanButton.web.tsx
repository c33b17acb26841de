/** A browser has no scanner, because expo-camera's would fetch its decoder from a third party. */
export function ScanButton(): null {
  return null;
}
