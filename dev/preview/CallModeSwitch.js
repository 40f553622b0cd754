export function CallModeSwitch() {
  return null;
}
