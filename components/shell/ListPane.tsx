export function ListPane(): null {
  return null;
}
