export function AccountSheet() {
  return null;
}
